import { z } from "zod/v3";

/** Allows no backslash before the path, because URL parsers disagree on which host such a URL names. */
const HTTP_URL_PATTERN = /^https?:\/\/+[^/\\?#]+([/?#]|$)/i;

/** An empty string means that no server is configured. */
export const serverUrlSchema = z.union([z.literal(""), z.string().trim().url().regex(HTTP_URL_PATTERN)]);

/** A server address as typed or pasted, with `https://` as the default scheme. Null when it is not an HTTP(S) URL. */
export function parseServerUrl(text: string): string | null {
  const trimmedText = text.trim();
  if (trimmedText === "") return "";
  if (/\s/.test(trimmedText)) return null;

  const url = trimmedText.includes("://") ? trimmedText : `https://${trimmedText}`;
  // A mistyped or repeated scheme would be read as the host.
  if (/^\w+:\/\/https?[:/]/i.test(url)) return null;
  return serverUrlSchema.safeParse(url.replace(/^https?/i, (scheme) => scheme.toLowerCase())).data ?? null;
}

/** `unexpectedReply`: something answered, but not the expected kind of server. */
export const SERVER_FAILURES = ["unreachable", "refused", "serverError", "unexpectedReply"] as const;

export type ServerFailure = (typeof SERVER_FAILURES)[number];

export type ServerTestResult = "ok" | ServerFailure;

/** The cause of an unusable reply that has the HTTP status `status`. */
export function getStatusFailure(status: number): ServerFailure {
  if (status === 401 || status === 403) return "refused";
  return status === 408 || status === 429 || status >= 500 ? "serverError" : "unexpectedReply";
}
