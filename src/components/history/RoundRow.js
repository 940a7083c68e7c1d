import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoundLabels } from '../../hooks/useRoundLabels';
import { commonStyles } from '../../styles/commonStyles';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';

const RoundRow = ({ round, onOpen, onDelete }) => {
  const { title, detail, scoreText } = useRoundLabels(round);
  return (
    <Card style={styles.card}>
      <View style={commonStyles.fill}>
        <ListRow
          leading={<Icon name={round.mode} color="primary" />}
          title={title}
          detail={detail}
          value={scoreText}
          trailing={false}
          onPress={() => onOpen(round)}
        />
      </View>
      <IconButton
        icon="delete"
        color="textMuted"
        label={`Delete ${title}, ${detail}`}
        onPress={() => onDelete(round)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingRight: 2,
    userSelect: 'none',
  },
});

export default memo(RoundRow);
