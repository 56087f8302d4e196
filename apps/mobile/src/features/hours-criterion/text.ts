import { defineText } from '@childminder/core/language';

export const criterionText = defineText({
  nl: {
    title: 'Urencriterium',
    worked: (year: number) => `Zelf gewerkt in ${year}`,
    progress: (hours: string, needed: string) => `${hours} van ${needed} uur`,
    hours: (hours: string) => `${hours} uur`,
    outlook: {
      met: 'gehaald',
      'on-course': 'op koers',
      'too-early': 'nog te vroeg om te zeggen',
      behind: 'je loopt achter',
      missed: 'niet gehaald',
    },
    projection: (hours: string) => `In dit tempo kom je op ongeveer ${hours} uur.`,
    needed: (hours: string) => `Je hebt nog ongeveer ${hours} uur per week nodig.`,
    explanation: (needed: string) =>
      `Voor de zelfstandigenaftrek werk je minstens ${needed} uur per kalenderjaar in je opvang, ook als je later in het jaar begint. Ben je geen starter, dan moet dat ook meer dan de helft van al je werktijd zijn.`,
    onlyEntrepreneurs:
      'Dit telt alleen voor ondernemers. Je belasting wordt nu berekend als resultaat uit overig werk.',
    disagreement: {
      'claimed-but-short':
        'De berekening gaat ervan uit dat je het urencriterium haalt, maar je uren wijzen daar niet op. Vul ontbrekende uren aan, anders zet je misschien te weinig opzij.',
      'reached-but-not-claimed':
        'Je uren wijzen erop dat je het urencriterium haalt, maar de berekening gaat daar nog niet van uit. Zo loop je aftrek mis.',
    },
    differs: 'klopt niet met je instelling',
    stopClaiming: 'Reken zonder urencriterium',
    startClaiming: 'Reken met urencriterium',
    switched: 'Je belasting is opnieuw berekend',
    care: 'Opvang',
    careHint: 'Kinderen die er tegelijk zijn, tellen één keer.',
    print: 'Urenregistratie als PDF',
    otherWork: 'Ander werk',
    addOtherWork: 'Ander werk noteren',
    otherWorkHint: 'Wat je voor de opvang doet als er geen kinderen zijn.',
    logToday: 'Ander werk van vandaag',
    otherTime: 'Andere duur of dag',
    logged: (activity: string, duration: string) => `${activity}: ${duration} genoteerd`,
    form: {
      activity: 'Wat heb je gedaan?',
      minutes: 'Duur in minuten',
      date: 'Datum',
      note: 'Notitie (niet verplicht)',
    },
    removed: 'Ander werk verwijderd',
    problems: { 'duration-invalid': 'Vul hele minuten in, van 1 tot en met 1440. Anderhalf uur is 90.' },
  },
  en: {
    title: 'Hours criterion',
    worked: (year) => `Your own hours in ${year}`,
    progress: (hours, needed) => `${hours} of ${needed} hours`,
    hours: (hours) => `${hours} h`,
    outlook: {
      met: 'reached',
      'on-course': 'on course',
      'too-early': 'too early to tell',
      behind: 'you are behind',
      missed: 'not reached',
    },
    projection: (hours) => `At this pace you end at about ${hours} hours.`,
    needed: (hours) => `You still need about ${hours} hours a week.`,
    explanation: (needed) =>
      `For the self-employed deduction you work at least ${needed} hours per calendar year in your childcare, even if you start later in the year. Unless you are a starter, that must also be more than half of all your working time.`,
    onlyEntrepreneurs:
      'This only counts for entrepreneurs. Your tax is now worked out as income from other work.',
    disagreement: {
      'claimed-but-short':
        'The calculation assumes that you meet the hours criterion, but your hours do not point that way. Add any missing hours, or you may be setting aside too little.',
      'reached-but-not-claimed':
        'Your hours suggest that you meet the hours criterion, but the calculation does not count on it yet. You are missing a deduction.',
    },
    differs: 'differs from your setting',
    stopClaiming: 'Calculate without the criterion',
    startClaiming: 'Calculate with the criterion',
    switched: 'Your tax has been recalculated',
    care: 'Childcare',
    careHint: 'Children who are there together count once.',
    print: 'Hours log as a PDF',
    otherWork: 'Other work',
    addOtherWork: 'Log other work',
    otherWorkHint: 'What you do for your childcare while no children are there.',
    logToday: 'Other work today',
    otherTime: 'Another duration or day',
    logged: (activity, duration) => `${activity}: ${duration} logged`,
    form: {
      activity: 'What did you do?',
      minutes: 'Duration in minutes',
      date: 'Date',
      note: 'Note (optional)',
    },
    removed: 'Other work deleted',
    problems: { 'duration-invalid': 'Enter whole minutes, from 1 to 1440. An hour and a half is 90.' },
  },
});
