import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, type AppStateStatus } from 'react-native';

import { loadWords } from '@/modules/cards/data/words';
import { getConversation, listFirstReplies } from '@/modules/conversation/tests/fixtures';
import { getTotalXp } from '@/modules/motivation/logic/days';
import { useAppData } from '@/state/store';
import { createLearner } from '@tests/support/learner';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';

import { CORRECT_FEEDBACK_MS, COUNTDOWN_MS, ROUND_DURATION_MS } from '../logic/round';

describe('speed round', () => {
  async function startRound() {
    const adapters = await renderApp(createLearner(), '/games');
    await pressButton('Play');
    await pressButton('Start');
    await advanceTime(COUNTDOWN_MS);
    return adapters;
  }

  function pressCorrectOption(): void {
    const prompt = screen.getByRole('heading').props.children;
    fireEvent.press(screen.getByText(loadWords().find(({ tr }) => tr === prompt)!.en));
  }

  function changeAppState(status: AppStateStatus): void {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    act(() => calls.at(-1)![1](status));
  }

  test('a double tap scores once, and the XP is granted when the time is up', async () => {
    const { haptics } = await startRound();
    pressCorrectOption();
    await advanceTime(80);
    pressCorrectOption();
    await advanceTime(ROUND_DURATION_MS);
    await advanceTime(1000);
    expect(screen.getByText('A new record. 1 word right.')).toBeOnTheScreen();
    expect(getTotalXp(useAppData.getState())).toBe(1);
    expect(haptics.playFeedback).toHaveBeenCalledTimes(1);
  });

  test('the clock stops in the background until the learner resumes', async () => {
    await startRound();
    await advanceTime(10_000);
    changeAppState('background');
    await advanceTime(120_000);
    changeAppState('active');
    expect(screen.queryByLabelText('Meanings')).toBeNull();
    await pressButton('Resume');
    await advanceTime(COUNTDOWN_MS);
    expect(screen.getByLabelText('50 seconds left')).toBeOnTheScreen();
  });

  test('going back pauses, and ending the round keeps the score', async () => {
    await startRound();
    pressCorrectOption();
    await advanceTime(CORRECT_FEEDBACK_MS);
    act(() => router.back());
    await pressButton('End round');
    await pressButton('Done');
    expect(screen.getByText('Best 1')).toBeOnTheScreen();
  });

  test('ending a round without answers returns to the introduction', async () => {
    await startRound();
    await pressButton('Close');
    await pressButton('End round');
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('conversation', () => {
  const conversation = getConversation(1);
  const firstNode = conversation.nodes[0]!;
  const replies = listFirstReplies(conversation);
  const openConversation = () => renderApp(createLearner(), '/conversations/1');

  test('a tap on a line shows its translation', async () => {
    await openConversation();
    expect(screen.queryByText(firstNode.translation)).toBeNull();
    fireEvent.press(screen.getByText(firstNode.text));
    expect(screen.getByText(firstNode.translation)).toBeOnTheScreen();
  });

  test('a line is spoken by the on-device voice', async () => {
    const { speech } = await openConversation();
    await pressButton(`Listen to ${firstNode.text}`);
    expect(speech.speakText).toHaveBeenCalledWith(firstNode.text, 'tr-voice');
  });

  test('a rejected reply stays in the field, also after a look at the choices', async () => {
    await openConversation();
    await pressButton('Type a reply');
    fireEvent.changeText(screen.getByLabelText('Your reply'), 'bilmem ki');
    await pressButton('Send');
    expect(screen.getByText(/didn’t catch that/)).toBeOnTheScreen();
    await pressButton('Choose a reply');
    await pressButton('Type a reply');
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('bilmem ki');
  });

  test('the choices that replace a tapped one ignore a double tap', async () => {
    await openConversation();
    await pressButton(replies[0]!.text);
    await advanceTime(80);
    expect(screen.getByRole('button', { name: replies[1]!.text })).toBeDisabled();
  });

  test('the ending grants 15 XP once, and another path starts afresh', async () => {
    await openConversation();
    for (const reply of replies) await pressButton(reply.text);
    await pressButton('Finish');
    await pressButton('Try another path');
    expect(screen.queryByRole('button', { name: /^You: / })).toBeNull();
    expect(getTotalXp(useAppData.getState())).toBe(15);
  });

  test('leaving midway asks first and earns nothing', async () => {
    await renderApp(createLearner(), '/conversations');
    await pressButton(new RegExp(`^${conversation.title}`));
    await pressButton(replies[0]!.text);
    await pressButton('Close');
    await pressButton('Leave');
    expect(screen.getByRole('heading', { name: 'Conversations' })).toBeOnTheScreen();
    expect(getTotalXp(useAppData.getState())).toBe(0);
  });

  test('an unknown id shows the not-found screen', async () => {
    await renderApp(createLearner(), '/conversations/99');
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});
