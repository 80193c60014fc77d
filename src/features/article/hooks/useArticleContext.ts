import {createContext, useContext} from 'react';
import type {ArticleDetails} from '@core/content/ContentStore';

export const ArticleContext = createContext<ArticleDetails | null>(null);

export function useArticleContext(): ArticleDetails {
  const article = useContext(ArticleContext);
  if (!article) {
    throw new Error('useArticleContext was called outside ArticleContext.');
  }
  return article;
}
