const formatter = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

for (const element of document.querySelectorAll('time')) {
  element.textContent = formatter.format(new Date(element.dateTime));
}
