import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { OfflineBar } from '@/components/OfflineBar';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';
import { useAppSelector } from '@/store/hooks';

import { HomeEmptyState } from './HomeEmptyState';
import { HomeListItem } from './HomeListItem';
import { type HomeSection, selectSectionSlugs } from './homeSections';

export function HomeScreen(): ReactNode {
  const pullToRefresh = usePullToRefresh();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const paddingBottom = useTabBarHeight() + spacing.section;
  const upcomingSlugs = useAppSelector(
    (state) => selectSectionSlugs(state, 'upcoming'),
    shallowEqual,
  );
  const pastSlugs = useAppSelector((state) => selectSectionSlugs(state, 'past'), shallowEqual);
  const [selectedSection, setSelectedSection] = useState<HomeSection>('upcoming');

  const hasEvents = upcomingSlugs.length + pastSlugs.length > 0;
  const section = hasEvents ? selectedSection : 'upcoming';
  const slugs = section === 'upcoming' ? upcomingSlugs : pastSlugs;

  return (
    <Screen gradient="home" hasTabBar>
      <Header title="Your plans" variant="tab">
        <IconButton
          icon="link-outline"
          label="Open a link"
          onPress={() => navigation.navigate('PasteLink')}
        />
      </Header>
      <Column gap="medium" style={styles.controls}>
        {isOffline && <OfflineBar slugs={[...upcomingSlugs, ...pastSlugs]} />}
        {hasEvents && (
          <Row wrap role="tablist">
            <Chip
              role="tab"
              aria-selected={section === 'upcoming'}
              label={`Upcoming · ${upcomingSlugs.length}`}
              onPress={() => setSelectedSection('upcoming')}
            />
            <Chip
              role="tab"
              aria-selected={section === 'past'}
              label={`Past · ${pastSlugs.length}`}
              onPress={() => setSelectedSection('past')}
            />
          </Row>
        )}
      </Column>
      <FlatList
        key={section}
        data={slugs}
        keyExtractor={(slug) => slug}
        renderItem={({ item: slug }) => <HomeListItem slug={slug} />}
        ListEmptyComponent={<HomeEmptyState section={section} hasEvents={hasEvents} />}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        {...pullToRefresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
  list: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.medium,
  },
});
