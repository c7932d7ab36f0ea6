type Options = Partial<
  Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>
>;

/** Shows the browser's file chooser. A cancel gives no files. Browser only. */
export function chooseFiles(options: Options): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true }, options);
  // Safari reports no change for an input outside the document.
  document.body.append(input);
  return new Promise(resolve => {
    const finish = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
