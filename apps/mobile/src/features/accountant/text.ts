import { counted, defineText } from '@childminder/core/language';
import type { ExportJob } from '@childminder/core/records';
import type { Handover } from '@/platform/share.types';

export const accountantText = defineText({
  nl: {
    send: 'Naar de boekhouder',
    building: 'Bestanden maken…',
    files: 'Bestanden',
    filesNote:
      'Je boekhouder krijgt deze twee, plus je transacties voor Excel en een auditbestand voor het boekhoudpakket.',
    overview: 'Jaaroverzicht (PDF)',
    receiptBook: 'Bonnenboek (PDF)',
    receipts: (count: number): string => counted(count, 'bon', 'bonnen'),
    askTaxNumber:
      'Voor het auditbestand is je btw-nummer of BSN nodig. De rest kun je ook zonder dat nummer versturen.',
    askChamberNumber: 'Heb je een KvK-nummer? Vul het in, dan staat het op je stukken.',
    fillIn: 'Invullen',
    checkFirst: 'Voordat je verstuurt',
    gaps: (count: number, listed: string): string =>
      `Van ${counted(count, 'bon', 'bonnen')} ontbreekt het bestand of is het niet te openen: ${listed}. Probeer het opnieuw met internet, of verstuur het bonnenboek zoals het is.`,
    andMore: (count: number): string => `en nog ${count}`,
    tooLarge: (size: string): string =>
      `Het pakket is ${size}, te groot voor een mail. Deel het als één ZIP-bestand, bijvoorbeeld via WeTransfer of je cloudopslag.`,
    sendAnyway: 'Toch versturen',
    shareInstead: 'Delen',
    ready: 'Je pakket is klaar',
    handovers: {
      'mail-opened': 'De mail is geopend. Of hij verstuurd is, zie je in je mailprogramma.',
      'sheet-opened': 'Het deelmenu is geopend. Of het pakket verstuurd is, zie je in de app die je koos.',
      downloaded: 'Het pakket staat als ZIP-bestand bij je downloads. Voeg het zelf toe aan een mail.',
      cancelled: 'Er is nog niets verstuurd.',
    } satisfies Record<Handover, string>,
    writeMail: (address: string): string => `Mail aan ${address}`,
    again: 'Opnieuw delen',
    subject: (year: number, name: string): string => `Administratie ${year} ${name}`.trim(),
    body: (year: number, name: string): string =>
      `Beste,\n\nIn de bijlage vind je de administratie van mijn gastouderopvang over ${year}.\n\nMet vriendelijke groet,\n${name}`,
    history: 'Eerder gemaakt',
    historyNote: 'Gedeeld betekent dat de bestanden aan je mail of een andere app zijn gegeven.',
    fileCount: (count: number): string => `${count} bestanden`,
    states: {
      building: 'Niet af',
      ready: 'Klaar, niet gedeeld',
      shared: 'Gedeeld',
      failed: 'Mislukt',
    } satisfies Record<ExportJob['state'], string>,
  },
  en: {
    send: 'Send to accountant',
    building: 'Making the files…',
    files: 'Files',
    filesNote:
      'Your accountant gets these two, plus your transactions for Excel and an audit file for accounting software.',
    overview: 'Annual overview (PDF)',
    receiptBook: 'Receipt book (PDF)',
    receipts: (count) => counted(count, 'receipt', 'receipts'),
    askTaxNumber: 'The audit file needs your VAT number or BSN. You can send the rest without it.',
    askChamberNumber: 'Do you have a Chamber of Commerce number? Fill it in to have it on your papers.',
    fillIn: 'Fill in',
    checkFirst: 'Before you send',
    gaps: (count, listed) =>
      `The file of ${counted(count, 'receipt', 'receipts')} is missing or cannot be opened: ${listed}. Try again when online, or send the receipt book as it is.`,
    andMore: (count) => `and ${count} more`,
    tooLarge: (size) =>
      `The package is ${size}, too large to mail. Share it as one ZIP file, through WeTransfer or your cloud storage for example.`,
    sendAnyway: 'Send anyway',
    shareInstead: 'Share',
    ready: 'Your package is ready',
    handovers: {
      'mail-opened': 'The mail was opened. Your mail app shows whether it was sent.',
      'sheet-opened':
        'The share sheet was opened. The app that you chose shows whether the package was sent.',
      downloaded: 'The package is in your downloads as a ZIP file. Attach it to a mail yourself.',
      cancelled: 'Nothing has been sent yet.',
    },
    writeMail: (address) => `Mail ${address}`,
    again: 'Share again',
    subject: (year, name) => `Accounts ${year} ${name}`.trim(),
    body: (year, name) =>
      `Hello,\n\nAttached are the ${year} accounts of my childminding.\n\nKind regards,\n${name}`,
    history: 'Made earlier',
    historyNote: 'Shared means that the files were handed to your mail or another app.',
    fileCount: (count) => `${count} files`,
    states: { building: 'Not finished', ready: 'Ready, not shared', shared: 'Shared', failed: 'Failed' },
  },
});
