import type { HttpRequest, HttpResponse } from "@/ports/network";

export async function sendHttpRequest({ url, jsonBody, signal }: HttpRequest): Promise<HttpResponse> {
  const postOptions = {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(jsonBody),
  };
  const response = await fetch(url, { signal, credentials: "omit", ...(jsonBody !== undefined && postOptions) });
  return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
}
