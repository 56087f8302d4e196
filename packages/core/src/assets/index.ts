export * from './depreciation';
export * from './investment-allowance';
