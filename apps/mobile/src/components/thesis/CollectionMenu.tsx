import type { Collection } from "@sustento/shared";
import Braces from "lucide-react-native/icons/braces";
import LibraryBig from "lucide-react-native/icons/library-big";
import Mail from "lucide-react-native/icons/mail";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionRow, Sheet, Surface } from "@/components/ui";
import { useCollectionExport, useMailCollection } from "@/hooks/useCollectionExport";
import { useOnline } from "@/hooks/useOnline";

const MANAGER_FORMATS = [
  { format: "ris", icon: LibraryBig },
  { format: "bib", icon: Braces },
] as const;

interface Props {
  open: boolean;
  onClose: () => void;
  collection: Collection;
  onRename: () => void;
  onDelete: () => void;
}

export function CollectionMenu({
  open,
  onClose,
  collection,
  onRename,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation(["thesis", "common"]);
  const online = useOnline();
  const { shareFile } = useCollectionExport(collection);
  const mail = useMailCollection();
  const empty = collection.references.length === 0;
  const mailDetail = mail.isPending ? "export.mailing" : "export.mailDetail";

  return (
    <Sheet open={open} onClose={onClose} title={t("menu.title")}>
      <Surface rows>
        {MANAGER_FORMATS.map(({ format, icon }) => (
          <OptionRow
            key={format}
            icon={icon}
            label={t(`export.${format}`)}
            detail={t(`export.${format}Detail`)}
            chevron={false}
            disabled={empty}
            onPress={() => {
              onClose();
              shareFile(format);
            }}
          />
        ))}
        <OptionRow
          icon={Mail}
          label={t("export.mail")}
          detail={t(online ? mailDetail : "common:offline")}
          chevron={false}
          disabled={empty || !online || mail.isPending}
          onPress={() => mail.mutate(collection.id, { onSuccess: onClose })}
        />
      </Surface>
      <Surface rows>
        <OptionRow
          icon={Pencil}
          tone="neutral"
          label={t("name.rename")}
          chevron={false}
          onPress={onRename}
        />
        <OptionRow
          icon={Trash2}
          tone="bad"
          label={t("menu.delete")}
          chevron={false}
          onPress={onDelete}
        />
      </Surface>
    </Sheet>
  );
}
