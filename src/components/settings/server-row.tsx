import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/common/banner";
import { Button } from "@/components/common/button";
import { Dialog } from "@/components/common/dialog";
import { ListRow } from "@/components/common/list-row";
import { Text } from "@/components/common/text";
import { TextField } from "@/components/common/text-field";
import { parseServerUrl, type ServerTestResult } from "@/domain/settings/server-url";
import { useSetting } from "@/hooks/use-setting";

interface Props {
  settingKey: "routerUrl" | "tileSourceUrl";
  testServer: (url: string) => Promise<ServerTestResult>;
}

function ServerDialog({ settingKey, testServer, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const [savedUrl, saveUrl] = useSetting(settingKey);
  const [text, setText] = useState(savedUrl);
  const [resultsByUrl, setResultsByUrl] = useState<Record<string, ServerTestResult | "pending">>({});
  const url = parseServerUrl(text);
  const result = url ? resultsByUrl[url] : undefined;
  const example = t(`settings.servers.${settingKey}.example`);

  async function testUrl(testedUrl: string) {
    setResultsByUrl((results) => ({ ...results, [testedUrl]: "pending" }));
    const testResult = await testServer(testedUrl);
    setResultsByUrl((results) => ({ ...results, [testedUrl]: testResult }));
  }

  function saveAndClose() {
    if (url === null) return;
    saveUrl(url);
    onClose();
  }

  return (
    <Dialog
      title={t(`settings.servers.${settingKey}.title`)}
      onDismiss={text === savedUrl ? onClose : undefined}
      actions={[
        { label: t("common.cancel"), variant: "secondary", onPress: onClose, testID: "dialog-cancel" },
        { label: t("common.save"), isDisabled: url === null, onPress: saveAndClose, testID: "dialog-confirm" },
      ]}
    >
      <TextField
        label={t("settings.servers.address")}
        value={text}
        onChangeText={setText}
        placeholder={example}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        errorText={url === null ? t("settings.servers.invalid", { example }) : null}
        testID="server-address"
      />
      <Button
        variant="secondary"
        label={t(result === "pending" ? "settings.servers.testing" : "settings.servers.test")}
        icon="swap-vertical"
        isDisabled={!url}
        isLoading={result === "pending"}
        onPress={() => url && void testUrl(url)}
        testID="server-test"
      />
      {result && result !== "pending" && (
        <Banner
          tone={result === "ok" ? "success" : "error"}
          icon={result === "ok" ? "check-circle-outline" : "alert-circle-outline"}
          message={t(`settings.servers.results.${result}`)}
        />
      )}
      {/* The hint comes last, so that the field stays in view above the keyboard. */}
      <Text variant="caption" color="secondaryText">
        {t(`settings.servers.${settingKey}.hint`)}
      </Text>
    </Dialog>
  );
}

export function ServerRow({ settingKey, testServer, testID }: Props & { testID: string }) {
  const { t } = useTranslation();
  const [url] = useSetting(settingKey);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t(`settings.servers.${settingKey}.title`)}
        subtitle={url || t("settings.servers.notSet")}
        onPress={() => setIsOpen(true)}
        testID={testID}
      />
      {isOpen && <ServerDialog settingKey={settingKey} testServer={testServer} onClose={() => setIsOpen(false)} />}
    </>
  );
}
