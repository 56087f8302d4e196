import type { RestoreProblem } from '@childminder/core/archive';
import { counted, defineText } from '@childminder/core/language';

export const archiveText = defineText({
  nl: {
    title: 'Je gegevens',
    download: 'Alles downloaden',
    downloadText:
      'Eén ZIP-bestand met al je jaren en bonnen, dat je ook zonder deze app kunt lezen. Je moet je administratie zeven jaar bewaren.',
    downloading: 'Je download wordt gemaakt…',
    downloaded: 'Het ZIP-bestand staat bij je downloads.',
    offered: 'Het ZIP-bestand is aangeboden in het deelmenu. Kijk na of je het hebt bewaard.',
    incomplete: (count: number): string =>
      `De download is niet compleet: ${counted(count, 'bon kon', 'bonnen konden')} niet worden opgehaald. In LEESMIJ.txt staat welke. Probeer het opnieuw met internet.`,
    tooLarge:
      'Je bonnen zijn samen meer dan 4 GB, te veel voor één ZIP-bestand. Bewaar per jaar het pakket voor de boekhouder.',
    restore: 'Download terugzetten',
    restoreText:
      'Heb je eerder alles gedownload? Zet dat ZIP-bestand terug in een leeg account en ga verder waar je was.',
    restoring: 'Je download wordt teruggezet…',
    restored: 'Je administratie is teruggezet.',
    restoredWithout: (count: number): string =>
      `Je administratie is teruggezet, maar van ${counted(count, 'bon', 'bonnen')} zat er geen bruikbaar bestand in de download.`,
    problems: {
      'not-empty':
        'In dit account staan al gegevens. Terugzetten kan alleen in een leeg account, zodat niets dubbel telt.',
      'not-a-download':
        'Dit is geen download van deze app, of het bestand is niet compleet. Kies het ZIP-bestand dat je met Alles downloaden hebt gemaakt.',
      'download-damaged': 'Deze download is beschadigd. Er is niets teruggezet.',
      'download-too-new':
        'Deze download is gemaakt met een nieuwere versie van de app. Werk de app bij en probeer het opnieuw. Er is niets teruggezet.',
      'storage-full': 'Je apparaat is vol. Maak ruimte vrij en probeer het opnieuw.',
      failed: 'Terugzetten is niet gelukt. Probeer het opnieuw.',
    } satisfies Record<RestoreProblem, string>,
  },
  en: {
    title: 'Your data',
    download: 'Download everything',
    downloadText:
      'One ZIP file with all your years and receipts, which you can also read without this app. You must keep your records for seven years.',
    downloading: 'Making your download…',
    downloaded: 'The ZIP file is in your downloads.',
    offered: 'The ZIP file was offered in the share sheet. Check that you saved it.',
    incomplete: (count) =>
      `The download is not complete: ${counted(count, 'receipt', 'receipts')} could not be fetched. README.txt says which. Try again when online.`,
    tooLarge:
      'Your receipts add up to more than 4 GB, too much for one ZIP file. Keep the accountant’s package of each year instead.',
    restore: 'Load a download',
    restoreText:
      'Did you download everything before? Load that ZIP file into an empty account and carry on where you were.',
    restoring: 'Loading your download…',
    restored: 'Your records are back.',
    restoredWithout: (count) =>
      `Your records are back, but the download had no usable file for ${counted(count, 'receipt', 'receipts')}.`,
    problems: {
      'not-empty':
        'This account already holds records. A download only goes into an empty account, so that nothing counts twice.',
      'not-a-download':
        'This is not a download from this app, or the file is incomplete. Choose the ZIP file that you made with Download everything.',
      'download-damaged': 'This download is damaged. Nothing was loaded.',
      'download-too-new':
        'This download was made by a newer version of the app. Update the app and try again. Nothing was loaded.',
      'storage-full': 'Your device is full. Free some space and try again.',
      failed: 'Loading failed. Please try again.',
    },
  },
});
