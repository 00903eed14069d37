import { useVoiceOverAnnouncement } from "@/hooks/use-voice-over-announcement";
import { Text } from "./text";

function AnnouncedText({ message }: { message: string }) {
  useVoiceOverAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="error">
      {message}
    </Text>
  );
}

/** A form's error, which screen readers announce. Renders nothing without `message`. */
export function ErrorText({ message }: { message?: string | null }) {
  return message ? <AnnouncedText key={message} message={message} /> : null;
}
