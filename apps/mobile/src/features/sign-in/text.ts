import { counted, defineText } from '@childminder/core/language';

export const signInText = defineText({
  nl: {
    promise: 'Je administratie in een minuut per dag',
    intro:
      'Voor gastouders. Houd je uren, kosten en bonnen bij, en zie wat je opzij moet zetten voor de belasting.',
    email: 'E-mailadres',
    emailHint: 'Je krijgt een code per e-mail. Een wachtwoord is niet nodig.',
    sendCode: 'Stuur mij een code',
    codeTitle: 'Vul je code in',
    codeSentTo: (email: string) =>
      `We hebben een code van zes cijfers gestuurd naar ${email}. Die is 10 minuten geldig.`,
    code: 'Code',
    signIn: 'Inloggen',
    resend: 'Stuur een nieuwe code',
    resent: 'Er is een nieuwe code onderweg.',
    signInAgain: 'Log opnieuw in. Alles wat je hebt ingevuld staat nog op dit apparaat.',
    accountDeleted: 'Je account is verwijderd. Er staat niets meer van je op dit apparaat.',
    problems: {
      'code-incomplete': 'Vul de zes cijfers uit de e-mail in.',
      'code-invalid': 'Code ongeldig of verlopen.',
    },
    noConnection: 'Geen verbinding',
    unreachable: 'We kunnen de server niet bereiken',
    checkInternet: 'Kijk of je internet hebt en probeer het opnieuw.',
    tryAgain: 'Opnieuw proberen',
    fetching: 'Je administratie wordt opgehaald',
    fetchingHint: 'Dit hoeft maar één keer op dit apparaat.',
    cannotOpen: 'Je administratie kan niet worden geopend',
    tooNew:
      'Je gegevens komen uit een nieuwere versie van de app. Werk de app bij; er is niets aan veranderd.',
    storageFull: 'Je apparaat is vol. Maak ruimte vrij en probeer het opnieuw.',
    storageFailed:
      'De opslag van dit apparaat werkt nu niet. Sluit de app en open hem opnieuw. Gebruik je een browser? Sta dan cookies en sitegegevens toe.',
    signOut: 'Uitloggen',
    signOutTitle: 'Uitloggen?',
    allSent: 'Alles is veilig bewaard in je account en wordt van dit apparaat gehaald.',
    unsent: (count: number) =>
      `${counted(count, 'wijziging is', 'wijzigingen zijn')} nog niet verstuurd. We bewaren dat op dit apparaat, alleen voor jou, tot je hier weer inlogt.`,
  },
  en: {
    promise: 'Your books in a minute a day',
    intro:
      'For home childminders. Keep track of your hours, expenses and receipts, and see what to set aside for tax.',
    email: 'E-mail address',
    emailHint: 'You get a code by e-mail. No password needed.',
    sendCode: 'Send me a code',
    codeTitle: 'Enter your code',
    codeSentTo: (email: string) => `We sent a six-digit code to ${email}. It is valid for 10 minutes.`,
    code: 'Code',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    signInAgain: 'Please sign in again. All that you entered is still on this device.',
    accountDeleted: 'Your account has been deleted. Nothing of yours is left on this device.',
    problems: {
      'code-incomplete': 'Enter the six digits from the e-mail.',
      'code-invalid': 'Code invalid or expired.',
    },
    noConnection: 'No connection',
    unreachable: 'We cannot reach the server',
    checkInternet: 'Check that you are online and try again.',
    tryAgain: 'Try again',
    fetching: 'Fetching your books',
    fetchingHint: 'This is needed only once on this device.',
    cannotOpen: 'Your books cannot be opened',
    tooNew: 'Your records come from a newer version of the app. Update the app; they have not been touched.',
    storageFull: 'Your device is full. Free some space and try again.',
    storageFailed:
      'This device’s storage is not working right now. Close the app and open it again. In a browser, allow cookies and site data.',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    allSent: 'Everything is safe in your account and will be removed from this device.',
    unsent: (count: number) =>
      `${counted(count, 'change has', 'changes have')} not been sent yet. We keep that on this device, for you alone, until you sign in here again.`,
  },
});
