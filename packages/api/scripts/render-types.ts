import openapiTS, { astToString } from 'openapi-typescript';

/** Lives in this workspace because openapi-typescript needs the TypeScript 5 that is installed here. */
export async function renderTypes(openApiJson: string): Promise<string> {
  const types = await openapiTS(openApiJson, { defaultNonNullable: false });
  return `// Written by npm run generate. Do not edit.\n\n${astToString(types)}`;
}
