import type { Uploader } from "@/core/services/uploader";

export const browserUploader: Uploader = {
  // expo-image-picker always reports access in a browser; this follows the site's camera setting.
  requestAccess: async (source) =>
    source !== "camera" ||
    (await navigator.permissions.query({ name: "camera" })).state !== "denied",
  openSettings: async () => alert("Allow the camera in this site’s browser settings."),
  async uploadFile({ fileUri, url, headers, fields, signal, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append("file", await (await fetch(fileUri, { signal })).blob());
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open("POST", url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = (event) => onProgress(event.loaded / event.total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = (event) => reject(new Error(`upload ${event.type}`));
      signal.addEventListener("abort", () => request.abort());
      request.send(form);
    });
  },
  deleteTemporaryFile: (fileUri) => URL.revokeObjectURL(fileUri),
};
