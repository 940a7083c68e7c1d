import { useActions, useAppStore } from '../../hooks/useAppStore';
import ButtonPair from '../common/ButtonPair';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';

const MAX_LISTED_NAME_COUNT = 2;

const describeSelection = (names, allLabel) => {
  if (names.length === 0) return allLabel;
  return names.length > MAX_LISTED_NAME_COUNT ? `${names.length} selected` : names.join(', ');
};

/** A row that opens a sheet of checkbox chips, its `children`. An empty selection means all. */
const FilterRow = ({ title, allLabel, selectedNames, onClear, children }) => {
  const isOpen = useAppStore((state) => state.openFilterTitle === title);
  const { setOpenFilterTitle } = useActions();
  const closeSheet = () => setOpenFilterTitle(null);
  const clearSelection = () => {
    onClear();
    closeSheet();
  };
  return (
    <>
      <ListRow
        title={title}
        value={describeSelection(selectedNames, allLabel)}
        onPress={() => setOpenFilterTitle(title)}
      />
      {isOpen && (
        <Sheet
          title={title}
          onClose={closeSheet}
          footer={
            <ButtonPair
              secondary={{ title: `All ${title.toLowerCase()}`, onPress: clearSelection }}
              primary={{ title: 'Done', onPress: closeSheet }}
            />
          }
        >
          {children}
        </Sheet>
      )}
    </>
  );
};

export default FilterRow;
