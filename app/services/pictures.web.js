/** Gives the chosen file as it is: the server resizes it, or says why it cannot. */
export function choosePicture() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    // Safari converts an iPhone's HEIC photos when these are all that is accepted.
    input.accept = 'image/jpeg,image/png,image/webp,image/gif';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files[0] ?? null);
    };
    document.body.append(input);
    input.click();
  });
}
