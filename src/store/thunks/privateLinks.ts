import { api } from '@/services/api/api';
import { isRefusal } from '@/services/api/errors';
import type { OwnResponse } from '@/services/api/generated';
import type { AppThunk } from '@/store/rootReducer';
import type { EventLink, EventTokens } from '@/utils/eventLinks';

import { saveTokens } from './credentials';
import { cacheOwnResponse } from './responses';

/** The tokens of a private link that the server accepts, and the response that they own. */
export interface VerifiedIdentity {
  tokens: EventTokens;
  response: OwnResponse | null;
}

export function verifyPrivateLink({
  slug,
  tokens: { editToken, organizerToken },
}: EventLink): AppThunk<Promise<VerifiedIdentity>> {
  return async (dispatch) => {
    const { verifyEditToken, verifyOrganizerToken } = api.endpoints;
    const identity: VerifiedIdentity = { tokens: {}, response: null };
    if (editToken) {
      const request = verifyEditToken.initiate({ slug, token: editToken });
      identity.response = await dispatch(request).unwrap().catch(ignoreRefusal);
      if (identity.response) {
        identity.tokens.editToken = editToken;
      }
    }
    if (organizerToken) {
      const request = verifyOrganizerToken.initiate({ slug, token: organizerToken });
      if (await dispatch(request).unwrap().catch(ignoreRefusal)) {
        identity.tokens.organizerToken = organizerToken;
      }
    }
    return identity;
  };
}

export function importIdentity(slug: string, { tokens, response }: VerifiedIdentity): AppThunk {
  return async (dispatch) => {
    await dispatch(saveTokens(slug, tokens));
    if (response) {
      dispatch(cacheOwnResponse(slug, response));
    }
  };
}

function ignoreRefusal(error: unknown): null {
  if (!isRefusal(error)) {
    throw error;
  }
  return null;
}
