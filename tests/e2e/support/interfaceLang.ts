/** As if the language had been chosen in Settings before the page opened. */
export function presetInterfaceLang(page, lang) {
  return page.addInitScript(
    (choice) => localStorage.setItem('saywren.interfaceLang', choice),
    lang
  );
}
