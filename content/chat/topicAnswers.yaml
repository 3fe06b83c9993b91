# Replies to a short answer in the middle of a topic. An ID joins a rule of
# answers.yaml to one of listening.yaml, which keeps the topic for the next turn.
- id: answers.advice.heartache
  replies:
    - Nothing big while it's this raw. Eat, sleep and tell one friend. When you're calmer, you'll know if there's something you want to say to them.
    - Write down what you'd like them to understand, and don't send it today. If it still feels true in a few days, say it calmly, once.
    - Look after your own side of it. Own what was yours, leave what wasn't, and spend time with people who are glad of you.
- id: answers.advice.trouble
  replies:
    - From what you've told me, I'd start small. Pick the one part that's in your hands and take a single step on it today.
    - Don't carry it alone. Tell one person you trust what you've just told me, in the same words.
    - Look after the basics first, some food, water and rest. Then write down your options, even the poor ones, and sleep on them.
- id: answers.advice.loss
  replies:
    - There's nothing you have to get right. Eat something, rest when you can, and let people sit with you.
    - Take it a day at a time. Talking about them with someone who loved them too often helps.
- id: answers.advice.money
  replies:
    - Put it on paper first, what comes in, what goes out and what's owed. Cover food and shelter, then tackle the most urgent item.
    - Talk early to anyone you owe or who owes you, and stay away from quick loans. One small change this week is a real start.
- id: answers.advice.study
  replies:
    - List the topics, mark the weakest, and give that one twenty-five minutes. Then test yourself with the book shut.
    - Work through past questions, and take whatever stumps you to a teacher or classmate.
- id: answers.advice.family
  replies:
    - Pick a calm moment and talk to them alone. Say how it is for you, then ask how it looks to them.
    - Decide on the one thing you'd most like to change, and start with that.
- id: answers.why.heartache
  replies:
    - I can't know their reasons, and it's natural to keep asking. It's rarely all one person's fault.
    - There may never be a tidy answer. It doesn't mean that something is wrong with you.
- id: answers.why.loss
  replies:
    - I don't think any answer would feel like enough. It's a very human thing to ask.
- id: answers.unsure.heartache
  replies: &unsureReplies
    - That's all right. It's hard to think clearly in the middle of it.
    - You needn't know yet. We can just talk it through.
- id: answers.unsure.trouble
  replies: *unsureReplies
- id: answers.unsure.loss
  replies: *unsureReplies
- id: answers.unsure.money
  replies: *unsureReplies
- id: answers.unsure.study
  replies: *unsureReplies
- id: answers.no.heartache
  replies: &noReplies
    - All right. Thank you for being honest about it. I'm still listening.
    - I understand. We can take this at your pace.
- id: answers.no.trouble
  replies: *noReplies
- id: answers.no.loss
  replies: *noReplies
- id: answers.no.money
  replies: *noReplies
- id: answers.no.study
  replies: *noReplies
- id: answers.yes.heartache
  replies: &yesReplies
    - I hear you. Say as much or as little as you like.
    - All right. I'm here if there's more to it.
    - Okay. We can stay with this as long as you want.
- id: answers.yes.trouble
  replies: *yesReplies
- id: answers.yes.loss
  replies: *yesReplies
- id: answers.yes.money
  replies: *yesReplies
- id: answers.yes.study
  replies: *yesReplies
