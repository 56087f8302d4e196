import { defineText } from '../language';
import { MAX_RECEIPT_BYTES } from '../records';
import { type FileProblem, MAX_ACCOUNT_FILE_BYTES, MAX_IMAGE_PIXELS, MAX_PDF_PAGES } from './files';

const MAX_MB = MAX_RECEIPT_BYTES / 1024 ** 2;
const MAX_MEGAPIXELS = MAX_IMAGE_PIXELS / 1e6;
const MAX_ACCOUNT_GB = MAX_ACCOUNT_FILE_BYTES / 1024 ** 3;

/** The app and the server refuse a file in the same words. */
export const fileProblemText = defineText<Record<FileProblem, string>>({
  nl: {
    'file-too-large': `Dit bestand is groter dan ${MAX_MB} MB. Kies een kleiner bestand of maak een foto.`,
    'file-type-unsupported':
      'Dit soort bestand is niet te gebruiken. Kies een foto (JPEG of PNG) of een PDF.',
    'file-damaged':
      'Dit bestand is beschadigd en kan niet worden geopend. Download of fotografeer het opnieuw.',
    'file-password-locked':
      'Deze PDF heeft een wachtwoord. Open hem, druk hem af als PDF en kies dat bestand.',
    'file-too-complex': 'Dit bestand is te zwaar om te openen. Maak er een foto of schermafbeelding van.',
    'file-unreadable': 'Het bestand kon niet worden opgehaald. Probeer het opnieuw.',
    'heic-unsupported':
      'Dit is een HEIC-foto, die hier niet opent. Sla hem op als JPEG of maak een nieuwe foto.',
    'image-too-many-pixels': `Deze afbeelding heeft meer dan ${MAX_MEGAPIXELS} megapixels. Kies een kleinere.`,
    'pdf-too-many-pages': `Deze PDF heeft meer dan ${MAX_PDF_PAGES} pagina’s. Kies alleen de factuur zelf.`,
    'storage-full': 'Je apparaat is vol. Maak ruimte vrij en voeg het bestand opnieuw toe.',
    'account-storage-full': `Je opslag van ${MAX_ACCOUNT_GB} GB is vol. Stuur ons een bericht in de chat.`,
  },
  en: {
    'file-too-large': `This file is larger than ${MAX_MB} MB. Choose a smaller file or take a photo.`,
    'file-type-unsupported': 'This kind of file cannot be used. Choose a photo (JPEG or PNG) or a PDF.',
    'file-damaged': 'This file is damaged and cannot be opened. Download or photograph it again.',
    'file-password-locked': 'This PDF has a password. Open it, print it as a PDF and choose that file.',
    'file-too-complex': 'This file is too complex to open. Take a photo or a screenshot of it.',
    'file-unreadable': 'The file could not be fetched. Please try again.',
    'heic-unsupported':
      'This is a HEIC photo, which does not open here. Save it as JPEG or take a new photo.',
    'image-too-many-pixels': `This image has more than ${MAX_MEGAPIXELS} megapixels. Choose a smaller one.`,
    'pdf-too-many-pages': `This PDF has more than ${MAX_PDF_PAGES} pages. Choose the invoice alone.`,
    'storage-full': 'Your device is full. Free some space and add the file again.',
    'account-storage-full': `Your storage of ${MAX_ACCOUNT_GB} GB is full. Send us a message in the chat.`,
  },
});

export function isFileProblem(code: string): code is FileProblem {
  return Object.hasOwn(fileProblemText.nl, code);
}
