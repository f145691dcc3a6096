import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { createQueryClient } from "@/services/query-client";
import { RootStack } from "./RootStack";

export function SignedOut(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>
      <BottomSheetModalProvider>
        <RootStack signedIn={false} />
      </BottomSheetModalProvider>
    </QueryClientProvider>
  );
}
