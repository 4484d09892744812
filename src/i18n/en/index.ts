import { account } from './account';
import { acts } from './acts';
import { auth } from './auth';
import { blogs } from './blogs';
import { bookmarks } from './bookmarks';
import { common } from './common';
import { conversation } from './conversation';
import { directory } from './directory';
import { editorActs } from './editorActs';
import { forms } from './forms';
import { help } from './help';
import { moderation } from './moderation';
import { profile } from './profile';
import { requests } from './requests';
import { verification } from './verification';

export const en = {
  account,
  acts,
  auth,
  blogs,
  bookmarks,
  common,
  conversation,
  directory,
  editorActs,
  forms,
  help,
  moderation,
  profile,
  requests,
  verification,
};
