import type { ReactNode } from "react";

import { DetailRoute } from "@/components/navigation/detail-route";
import { ArticleScreen } from "@/components/news/article-screen";
import { ArticleParams } from "@skyglint/api/news";

export default function ArticleRoute(): ReactNode {
  return (
    <DetailRoute title="Article" params={ArticleParams}>
      {(id) => <ArticleScreen id={id} />}
    </DetailRoute>
  );
}
