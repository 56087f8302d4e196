// RxDB sorts its schemas by locale, and a page's first such comparison loads the collation tables.
// Here that happens while the page has nothing to do but wait for the app's script.
'a'.localeCompare('b');
