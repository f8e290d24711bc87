import { getImportName, getWheelContent } from '../domain/wheel';

// After either error, the caller has no published record with that ID.
const MISSING_RECORD_KINDS = ['notFound', 'notOwner'];
const UNPUBLISHED_FIELDS = { publishedMarketId: null, publishedUpdatedAt: null };

/** Market requests, and their effect on local wheels. The async actions reject with MarketError. */
export function createMarketSlice({ getState, setState }, marketClient) {
  const getPublisherId = () => getState().settings.publisherId;

  function updateMatchingWheels(isMatch, changes) {
    setState(({ wheels }) => ({
      wheels: wheels.map((wheel) => (isMatch(wheel) ? { ...wheel, ...changes } : wheel)),
    }));
  }

  function markUnpublished(marketId) {
    updateMatchingWheels((wheel) => wheel.publishedMarketId === marketId, UNPUBLISHED_FIELDS);
  }

  async function updateOrCreateRecord(wheel) {
    const content = getWheelContent(wheel);
    if (wheel.publishedMarketId) {
      try {
        return await marketClient.updateWheel(getPublisherId(), wheel.publishedMarketId, content);
      } catch (error) {
        if (!MISSING_RECORD_KINDS.includes(error.kind)) throw error;
        markUnpublished(wheel.publishedMarketId);
      }
    }
    return marketClient.publishWheel(getPublisherId(), content, wheel.id);
  }

  return {
    fetchMarketPage: (pageRequest) => marketClient.listWheels(getPublisherId(), pageRequest),
    fetchMarketWheel: (marketId) => marketClient.getWheel(getPublisherId(), marketId),
    incrementAddCount: (marketId) => marketClient.incrementAddCount(getPublisherId(), marketId),

    /** Uploads `wheel` as the user confirmed it, even if the stored wheel changes meanwhile. */
    async publishWheel(wheel) {
      const { objectId } = await updateOrCreateRecord(wheel);
      updateMatchingWheels(({ id }) => id === wheel.id, {
        publishedMarketId: objectId,
        publishedUpdatedAt: wheel.updatedAt,
      });
    },

    async unpublishWheel(marketId) {
      try {
        await marketClient.unpublishWheel(getPublisherId(), marketId);
      } catch (error) {
        if (!MISSING_RECORD_KINDS.includes(error.kind)) throw error;
      }
      markUnpublished(marketId);
    },

    /** @returns {import('./wheelsSlice').WheelResult} */
    importWheel({ objectId, name, options }) {
      const { addWheel, wheels } = getState();
      return addWheel({ name: getImportName(name, wheels), options }, { sourceMarketId: objectId });
    },
  };
}
