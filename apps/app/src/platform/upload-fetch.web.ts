/** Of a browser's two ways to send, only the older one tells how far an upload has got. */
export function fetchWithProgress(onProgress: (share: number) => void): typeof fetch {
  return (address, { method = 'POST', headers, body } = {}) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest()
      request.open(method, address as string)
      for (const [name, value] of new Headers(headers)) request.setRequestHeader(name, value)
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total)
      request.onerror = () => reject(new TypeError('The upload failed'))
      request.onload = () => {
        const contentType = request.getResponseHeader('content-type') ?? ''
        resolve(
          new Response(request.responseText || null, {
            status: request.status,
            headers: { 'content-type': contentType },
          }),
        )
      }
      request.send(body as FormData)
    })
}
