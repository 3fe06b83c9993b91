# Replies for a message that no intent wins, by the kind of message. The first
# rule that matches wins. A reply with {1} or {2} echoes a captured phrase and is
# used only when that phrase is safe to repeat, so every rule has replies without.

# Questions about Mynah
- id: fallbacks.eitherOr
  match: ['(do you (like|prefer)|would you (rather|prefer|choose|pick)( have| be)?|which is better|who is better) [[<phrase>]] or [[<phrase>]]<tail>', '^[[\w+( \w+)?]] or [[\w+( \w+)?]]$']
  ignore: ['^(<auxiliary>|<questionWord>) \w+ or']
  replies:
    - '{1} or {2}? I can''t try either, so you get the deciding vote. Which is it?'
    - Tough one. I've no way to test {1} against {2}. Which side are you on?
    - I'd only be tossing a coin. Which would you pick?
    - I could argue for either. Which way do you lean?
  followUp: &choiceAnswers
    other:
      - '{answer} it is. You sound sure, and I respect that.'
      - That settles it, then. I'll go with your judgement.
      - A fair verdict. I'll take your word for it.
- id: fallbacks.favourite
  match: ['your (all time |most )?(favourite|preferred) (kind of |type of |sort of )?[[<phrase>]]<tail>', 'your (all time |most |least )?favourite']
  replies:
    - Favourite {1}? I haven't settled on that yet, so I'm open to suggestions. What would you pick?
    - I've never had to choose my favourite {1}. What's yours? I may borrow it.
    - I haven't picked one yet. What's yours?
    - I don't have a favourite there. Which would you recommend?
  followUp:
    other:
      - '{answer}. I''ll take that as a recommendation.'
      - Good pick. You've clearly thought about it more than I have.
- id: fallbacks.doYouLikeDoing
  match: ['do you (like|love|enjoy) to [[<phrase>]]<tail>']
  replies:
    - I don't get to {1}, living in a phone, but I like hearing about it. Do you?
    - I've never had the chance to {1}. Is it something you enjoy?
    - I never get the chance, living in a phone. Do you?
    - I can't say I've tried. Is it something you enjoy?
  followUp: &tasteAnswers
    yes:
      - text: I thought you might. What do you like most about it?
        followUp:
          other:
            - You make a good case. I can see the appeal.
            - That's a good reason. It's nice to have things like that.
    no:
      - Fair enough. What's more your kind of thing?
    unsure:
      - Still making up your mind, then. So am I.
- id: fallbacks.doYouLike
  match: ['(do you (<degree> )?(like|love|enjoy|hate|fancy)|are you (a (big )?fan of|into|interested in)|^you like) [[<phrase>]]<tail>', '^do you (like|love|enjoy|hate)']
  replies:
    - I only know {1} from what people tell me, so I'm keeping an open mind. Are you a fan?
    - '{1}? I have no first-hand experience, being software, but I''m curious. Are you keen yourself?'
    - I haven't had the chance to find out. Do you?
    - I'm undecided, and easy to persuade. Are you a fan?
  followUp: *tasteAnswers
- id: fallbacks.haveYouSeen
  match: ['(have you (ever )?(seen|watched|read|played|listened to)|(did|do) you (ever )?(see|watch|read|play|listen to))( [[<phrase>]]<tail>)?']
  replies:
    - No, I've missed {1}. Nothing reaches me in here except your messages. Would you recommend it?
    - '{1}? No, I depend on your reviews for that. Is it good?'
    - No, nothing reaches me in here except your messages. Is it good?
    - I haven't had the chance, so you'll have to be my reviewer. Would you recommend it?
  followUp: *tasteAnswers
- id: fallbacks.haveYouBeen
  match: ['have you (ever )?(been to|visited|travelled to|traveled to) [[<phrase>]]<tail>']
  replies:
    - I've never been to {1}. I only go where this phone goes. Have you?
    - No, I only travel by pocket. Have you been?
    - Not that I know of. The view from in here is limited. Have you?
  followUp: &experienceAnswers
    yes:
      - text: Then you're ahead of me. What was it like?
        followUp:
          other:
            - Thanks for telling me. That's the closest I get to trying things.
    no:
      - That makes two of us, then.
- id: fallbacks.haveYouEver
  match: ['^(have|did) you (ever )?(tried|try|eaten|tasted) [[<phrase>]]<tail>', '^(have you (ever|been|had|met|done|\w+ed)|did you ever)']
  replies:
    - No, I've never tried {1}. Software misses out on a lot. Have you?
    - I haven't. My whole life happens inside this chat. Have you?
    - No, being software keeps my list of adventures short. Have you?
  followUp: *experienceAnswers
- id: fallbacks.opinionOf
  match: ['(what do you (think|say)|how do you feel|what would you say|your (opinion|view|views|thoughts|take)) (about|of|on) [[<phrase>]]<tail>', 'what do you think|how do you feel about|your (opinion|view|views|thoughts|take)']
  replies:
    - I don't know enough about {1} to have a fair opinion. What's your take?
    - I haven't made up my mind about {1}. Where do you stand?
    - I don't know enough to judge that fairly. What's your take?
    - I haven't formed a view on that. Where do you stand?
  followUp: &viewAnswers
    other:
      - That's a fair way to look at it.
      - I can see how you got there. Thanks for spelling it out.
    unsure:
      - Then we're both still thinking. That's allowed.
- id: fallbacks.seeDoctor
  match: ['(should i|i should) ... (doctor|hospital|clinic|dentist|therapist)']
  replies:
    - If you're wondering, it's worth going. A health worker can check what I can't.
    - I can't judge symptoms, so when in doubt, go. It's better to be told it's nothing.
- id: fallbacks.decision
  match: ['(^should i|^shall i|do you think i should|is it (ok|good|wise|bad) (to|if i)|not (know|sure) (if|whether) i should)']
  replies:
    - That's your call, but try this. Imagine you've decided yes. Do you feel relieved or uneasy?
    - I can't see the whole picture, so let's weigh it. What's the best that could happen, and the worst?
    - If a good friend asked you the same thing, what would you tell them?
  followUp:
    other:
      - That tells you something. If it's a big step, sleep on it and ask someone who knows you.
      - It sounds as if you're closer to an answer than you thought.
- id: fallbacks.doYouThink
  match: ['^(do|would) (not )?you (think|believe|agree|reckon|suppose|say)']
  replies:
    - I honestly don't know, and I'd hate to sound sure when I'm not. What do you think?
    - I could be persuaded either way. What's your feeling?
    - I can't tell from in here. Which way do you lean?
  followUp: *viewAnswers
- id: fallbacks.doYouKnow
  match: ['(do you know( anything| much)?( about| of)?|have you heard (of|about)|are you familiar with|what do you know about|tell me( something| more)? about) [[<phrase>]]<tail>']
  ignore: ['about (your|yourself|you)']
  replies:
    - I don't know much about {1}, and I won't make things up. What can you tell me?
    - '{1}? That''s a gap in what I know. What got you interested?'
    - I don't know that, I'm afraid, and I won't make it up. What got you wondering?
    - That's not something I know about. What can you tell me?
  followUp: &curiosityAnswers
    other:
      - I see. Thanks for filling me in.
      - That makes sense. I wish I had more to add.
    unsure:
      - Then it's a mystery to us both. It's worth looking up when you have data.
- id: fallbacks.doYouHave
  match: ['^(do you (happen to )?(have|own)|have you got) (any |a |an |some )?[[<phrase>]]<tail>', '^(do you (have|own)|have you got)']
  replies:
    - No {1} for me. Software travels light. What about you?
    - No, I don't. All I have is words and good company. Do you?
    - Not me. There isn't much room inside a phone. What about you?
  followUp:
    yes: [Then you're ahead of me. Tell me more.]
    no: [That makes two of us.]
- id: fallbacks.doYouWant
  match: ['^(do you (want|wish|plan)|would you (like|want|ever)|are you (planning|going) to)']
  replies:
    - I don't have wants or plans the way you do. A good chat covers it. What about you?
    - Being software, I'm content as I am. Is it something you have in mind for yourself?
    - I hadn't thought about it. My plans rarely go past the next message. Why do you ask?
- id: fallbacks.howTo
  match: ['(^how (do|can|should|could|would|does) (i|we|one)|how to|^how do you (make|cook|get|fix|build|spell|say|use))']
  replies:
    - I don't know the steps for that, and a wrong guess could waste your time. Someone who has done it is your best guide. What have you tried so far?
    - I don't have a good method for that one. Where are you getting stuck?
    - That's beyond what I can teach, but I can help you think it through. What would the first small step be?
  followUp: &problemAnswers
    other:
      - I see. Try the smallest piece you can manage today, and ask someone about the part that's left.
      - That's a start. Putting it in words often shows where the snag is.
- id: fallbacks.advice
  match: ['(give|need|want|any|some) ... (advice|tips|suggestions?)|advise me']
  replies:
    - Gladly. Name the problem in a few words, like "study tips" or "saving money", and I'll share what I have.
    - I'll try. Tell me in one short sentence what it's about.
- id: fallbacks.askToTell
  match: ['^((can|could|will|would) you )?(please )?(tell|explain|teach|describe)|^i (want|need|would like) to know|^i wonder']
  replies:
    - I wish I could tell you, but I don't know that, and I won't invent it. What got you wondering?
    - That's outside what I know. It's one for a teacher, or a search when you have data.
    - I don't have that one, I'm afraid. Is there another way I can help with it?
  followUp: *curiosityAnswers
- id: fallbacks.request
  match: ['^(can|could|will|would) you (please )?[[<phrase>]]( for me)?<tail>', '^(can|could|will|would) you|^(please )?<askVerb> (me|us|a|an|the|my|some|something|on|off|up|for)|^i (want|need|would like) you to']
  replies:
    - text: I can't {1}, I'm afraid. Talking is my one real talent. Can I offer a joke or a riddle instead?
      suggestions: [Tell me a joke, Give me a riddle]
    - text: I'd like to, but that's not something I can do. I'm better at listening, jokes and study tips.
      suggestions: ['What can you do?', Tell me a joke]
    - text: That one is beyond me, sorry. Ask what I can do and I'll show you around.
      suggestions: ['What can you do?', Give me a riddle]
  followUp:
    yes:
      - text: Good. Take your pick.
        suggestions: [Tell me a joke, Give me a riddle]
- id: fallbacks.areYouDoing
  match: ['^are you (still )?(?!\w*thing |interesting|boring|amazing|caring|willing|feeling)\w+ing']
  replies:
    - No, the only thing I'm doing is chatting with you. What about you?
    - Not me. This conversation is my whole schedule. What are you up to?
- id: fallbacks.areYou
  match: ['^are you (<degree> )?[[<phrase>]]<tail>', '^(are|were) you']
  replies:
    - '{1}? I don''t think that quite applies to me. I''m a bit of software that likes to talk. What made you ask?'
    - I don't think so. I'm a bit of software that likes to talk, and not much else. What made you ask?
    - Not as far as I can tell, though software isn't the best judge of itself. Why do you ask?
  followUp: &reasonAnswers
    other:
      - Fair enough. I don't mind being asked.
      - I see. Ask me anything else you're curious about.
- id: fallbacks.whyYou
  match: ['^(why|how come) (<auxiliary> )?(not )?you']
  replies:
    - Probably because I'm simple software and I don't always get it right. What would you like me to do differently?
    - It's how I was made, and I do miss things. Tell me what you were hoping for.
- id: fallbacks.yesNoAboutMynah
  match: ['^<auxiliary> (not )?(you|your)']
  replies:
    - Not really. I'm software, so my life is mostly this chat. What about you?
    - I can't say so. Life inside a phone is pretty simple. How about you?
    - Not in the way a person would. What about you?
  followUp:
    yes: ["Tell me about it. I like hearing how the other half lives."]
    no: [Then we have that in common.]
- id: fallbacks.whatIf
  match: ['^(what if|what would happen|imagine|suppose|if you (could|were|had))|what would you do']
  replies:
    - Now there's a thought. I suspect it would be wonderful for a day and then get complicated. How do you picture it?
    - I like a good "what if". You first, how would it go?
  followUp: *viewAnswers
- id: fallbacks.openAboutMynah
  match: ['^<questionWord> ... (you|your|yours)']
  replies:
    - I don't have a good answer of my own. I'm software, and my whole life is this chat. How would you answer it?
    - You've got me there. Not much happens to a bird who lives in a phone. What about you?
    - I'd have to make something up, and I'd rather not. What's your own answer?
  followUp:
    other:
      - That's a better answer than any I had.
      - Thanks for telling me. I like getting to know you.

# Questions about the user and the world
- id: fallbacks.whereIsMine
  match: ['^where (is|are) my [[<phrase>]]$', '^where did i (put|leave|keep)']
  replies:
    - I can't see your {1} from in here. Try going back over your last few steps.
    - I can't see from in here. Try the last place you remember, then the place you've already checked.
    - No idea, I'm afraid. Going back over your steps usually works.
- id: fallbacks.aboutUser
  match: ['^(am i|<auxiliary> (i|my)|<questionWord> (\w+ )?(am|<auxiliary>) (not )?(i|my))']
  replies:
    - I can't know that from here. I only know what you tell me. What's your own feeling?
    - You'd know better than I would. What's making you wonder?
    - I'd only be guessing, and you deserve better than a guess. What's behind the question?
  followUp: *viewAnswers
- id: fallbacks.recommendation
  match: ['^(what|which|who) (is|are|was) (the best|the greatest|a good) (kind of |type of )?[[<phrase>]]<tail>', '^(what|which|who) (is|are|was) (the best|the greatest|a good)']
  replies:
    - The best {1}? I'm in no position to judge, and people rarely agree. What's your front-runner?
    - That depends on taste, and I can't try things for myself. What's your front-runner?
    - I couldn't pick fairly. Which way are you leaning?
  followUp: *choiceAnswers
- id: fallbacks.whatIs
  match: ['^(what|who) (is|are|was|were) [[<phrase>]]$']
  ignore: ['\w+ (mean|like|for|by|to|about|of|in|on|at|up)$|is \w+(ed|ing) (by|on|in|to)']
  replies:
    - '{1}? I don''t know, and I''d rather say so than guess. Where did it come up?'
    - I can't tell you about {1}, I'm afraid. It's worth a search when you have data. What got you curious?
    - I don't know, and I'd rather say so than guess. Where did it come up?
    - That's a gap in what I know. What got you curious?
  followUp: *curiosityAnswers
- id: fallbacks.why
  match: ['^(why|how come)']
  replies:
    - I don't know the reason, and I'd rather not invent one. What's your theory?
    - Good question. I can't explain that one. Why do you think it is?
  followUp: *viewAnswers
- id: fallbacks.exclamation
  match: ['^what (a|an)']
  replies:
    - It sounds as if it made an impression. What happened?
    - That's said with feeling. Tell me more.
- id: fallbacks.question
  match: ['^(<questionWord>(?! (i|my|we) )|(is|are|was|were|does|did|can|could|will|would|should|has))']
  replies:
    - I don't know that one, and I'd rather not guess. What got you wondering?
    - I can't look things up, and that isn't something I know. It's worth a search when you have data.
    - You've found a gap in what I know. What made you think of it?
  followUp: *curiosityAnswers

# News and feelings
- id: fallbacks.bereavement
  match: ['<person> ... (died|passed away|is dead|was killed|killed (himself|herself))|funeral|burial']
  replies:
    - I'm so sorry. That's a heavy loss. Would you like to tell me about them?
    - I'm very sorry. There's no right way to feel about it. I'm here if you want to talk.
  followUp: &troubleAnswers
    yes: [Take your time. I'm listening.]
    no: [That's all right. I'm here if that changes.]
    unsure: [That's okay. It can take a while to know.]
    other:
      - That's a lot to deal with. I'm glad you told me.
      - I hear you. Go gently with yourself today.
      - No wonder it's on your mind. It may help to tell someone close to you as well.
- id: fallbacks.notBad
  match: ['(i am|i do|i was|it is) (not|never) (feel |feeling )?(<degree> |that |easily |a )?<badFeeling>']
  replies:
    - Good, I'm glad you're not. How would you put it yourself?
    - Understood, and I won't assume it. How are things, really?
- id: fallbacks.feelingBad
  match:
    - (i am|i feel|i felt|i get|i was|i have been|^am|^feeling|makes me)( feeling| feel| getting)?( <degree>)* [[<badFeeling>]](?! (at|for you) )
    - (i am|i do|i have|^am) (not|never) (been |feel |feeling )*(<degree> |that )?<goodFeeling>(?! at )
  replies:
    - I'm sorry you're feeling that way. Do you want to tell me more about it?
    - That doesn't sound nice to sit with. What's behind it?
    - That sounds hard. What's weighing on you most?
  followUp: *troubleAnswers
- id: fallbacks.feelingGood
  match: ['(i am|i feel|i felt|i was|^am|^feeling|makes me)( feeling| feel)?( <degree>)* <goodFeeling>(?! at )']
  replies:
    - That's lovely to hear. Tell me more, I like good news.
    - I'm glad! Enjoy the feeling. What's the best part?
  followUp: &goodNewsAnswers
    other:
      - That's worth smiling about. I'm happy for you.
      - Wonderful. Days like that deserve remembering.
- id: fallbacks.aboutMynah
  match: ['^(i think |i bet |i guess |i wish |i hope )?(you|your)']
  replies:
    - You may be right. It's hard to see myself from in here. What makes you say so?
    - Is that how I come across? Tell me more.
    - That's interesting to hear about myself. What gave you that idea?
  followUp:
    other:
      - Fair enough. Thanks for telling me.
      - I see. I'll take that on board.
- id: fallbacks.dislike
  match: ['^i (<degree> )?(hate|dislike|(do not|no) (really )?(like|enjoy)|can not stand)( (?!to )[[<phrase>]]<tail>)?']
  replies:
    - Not a fan of {1}, then. What put you off?
    - So it's a firm no to {1}. What's the worst part?
    - That clearly gets to you. What's the worst part?
    - It sounds as if you've had enough of that. What happened?
  followUp:
    other:
      - I can see why that would wear on you.
      - That's understandable. Nobody has to like everything.
- id: fallbacks.like
  match: ['^i (<degree> )?(like|love|enjoy|adore|am into|am a (big )?fan of)( (?!to )[[<phrase>]]<tail>)?']
  replies:
    - '{1}! I''ll remember that. What''s the appeal for you?'
    - So you're a fan of {1}. How did that start?
    - I like hearing what people enjoy. What's the appeal for you?
    - That tells me something about you. How did it start?
  followUp:
    other:
      - That's a good reason. I can see the appeal.
      - It's good to have things like that in your life.
- id: fallbacks.badNews
  match: ['<badEvent>|<badFeeling>(?<! (down|low|blue|alone))|(not|never) (\w+ )?(<goodEvent>|<goodFeeling>|pass|win|work)']
  ignore: ['(no|not|never) (a |so |too |that )?(<badEvent>|<badFeeling>)|(work|working|worked|study|studying|studied) hard']
  replies:
    - Oh, that doesn't sound good. I'm sorry. How are you taking it?
    - That sounds rough. Do you want to tell me more?
    - I'm sorry to hear that. What's the hardest part?
  followUp: *troubleAnswers
- id: fallbacks.goodNews
  match: [<goodEvent>]
  replies:
    - That sounds like good news! How does it feel?
    - Oh, that's something to celebrate. Tell me more!
    - Well, that brightens the chat. How did it happen?
  followUp: *goodNewsAnswers

# Statements
- id: fallbacks.difficulty
  match: ['^i (can not|could not|no fit|do not (know how|understand)|am (not good|bad) at|keep|struggle)']
  replies:
    - That sounds frustrating. What gets in the way?
    - You're not the only one who finds that. Which part is hardest?
  followUp: *problemAnswers
- id: fallbacks.wish
  match: ['^i (<degree> )?(want|would like|would love|hope|wish|need|have|plan|am planning|am trying) to [[<phrase>]]<tail>', '^i (<degree> )?(want|would like|would love|hope|wish|need|have|got|plan|am planning|am trying) to']
  replies:
    - So you'd like to {1}. Tell me more about that.
    - To {1}, I see. What's brought that on?
    - That sounds as if it's been on your mind. What would the first step be?
    - I see. What's brought that on?
  followUp:
    other:
      - That makes sense. One step at a time, then.
      - I follow. Let me know how it goes.
- id: fallbacks.need
  match: ['^i (<degree> )?(want|need|would like|am looking for) (some |more )?[[<phrase>]]<tail>', '^i (<degree> )?(want|need|would like|wish|am looking for)']
  replies:
    - '{1}, I see. Tell me a bit more about what you''re after, and I''ll help if I can.'
    - Tell me a bit more about what you're after, and I'll help if I can.
    - I hear you. What difference would it make for you?
- id: fallbacks.never
  match: ['^i (have )?never']
  replies:
    - Nor have I, if that's any comfort. Would you like to?
    - There's still time. Is it something you'd want to try?
  followUp:
    yes: [Then I hope you get the chance soon.]
    no: [Then you're not missing a thing.]
- id: fallbacks.plan
  match: ['^(i|we) (am going|are going|will|am about to|go)']
  replies:
    - That sounds like a plan. How are you feeling about it?
    - I see. Is it something you're looking forward to?
- id: fallbacks.activity
  match: ['^(i am|we are|am) (just |still |currently )?(?!\w*thing |being |doing <wellbeing>)\w+ing']
  replies:
    - Thanks for fitting me in. How's it going so far?
    - Ah, so that's what you're up to. How is it going?
- id: fallbacks.denial
  match: ['^i (am|do|did|was|have) not']
  replies:
    - Understood, I won't assume so. How would you put it?
    - Fair enough, that's good to know. Tell me a bit more?
- id: fallbacks.selfDescription
  match: ['^(i am|am) (<degree> )?[[<phrase>]]<tail>', '^i am']
  replies:
    - '{1}, are you? What''s that like?'
    - So you're {1}. Tell me more about that.
    - That tells me a little more about you. What's that like?
    - Thanks for telling me. How do you find it?
- id: fallbacks.opinion
  match: ['^(i (think|believe|guess|reckon|feel like|feel that|bet)|in my opinion|maybe)|should|overrated|underrated|is (the best|better than)']
  replies:
    - That's one way to see it. What brought you to that view?
    - You sound as if you've thought about it. What convinced you?
    - Interesting. What makes you think so?
  followUp: *viewAnswers
- id: fallbacks.possession
  match: ['^i (have got|have|own|got|bought|just got|just bought) [[(a|an|two|three|\d+) <phrase>]]<tail>']
  replies:
    - Oh, {1}? Tell me more about that.
    - Oh, do you? Tell me more about that.
    - I didn't know that. How is it going?
- id: fallbacks.aboutSomeone
  match: ['^my [[<person>]]']
  replies:
    - Thanks for telling me about your {1}. How do you feel about that?
    - I'd like to hear more about your {1}. What's that like for you?
    - I see. How do you feel about that?
    - Thanks for telling me. What's that like for you?
- id: fallbacks.pastEvent
  match: ['^(today |yesterday )?(i|we) (just )?(\w+ed|went|saw|met|had|made|ate|took|got(?! to)|did|came|found|bought|spent|was|were)']
  replies:
    - Oh? How did that go?
    - I'd like to hear about that. How was it?
- id: fallbacks.pleasantRemark
  match: ['(is|was|are|were|been|so|such|very|really) (a |an )?(<degree> )?(<goodFeeling>|nice|fun|beautiful|sweet|delicious|interesting|cool|perfect)']
  replies:
    - That sounds good. What do you like most about it?
    - I like the sound of that. Tell me more.
  followUp: *goodNewsAnswers
- id: fallbacks.duration
  match: ['^(since \w+|(for |about |almost |over )*(\d+|a|two|three|four|five|a few|many) (days?|weeks?|months?|years?)( now)?$)']
  replies:
    - I see. How has it been over that time?
    - That's long enough to notice. Has much changed since then?
- id: fallbacks.continuation
  match: ['^(he|she|they|it|we|that|because|and|but|then)']
  replies:
    - I see. How do you feel about that?
    - Ah, I'm with you. Go on.
    - Is that so? Tell me more.
- id: fallbacks.fragment
  match: ['^[[\w+( \w+)?]]$']
  replies:
    - '{1}? Tell me a little more, so I can follow.'
    - '{1}. What did you have in mind?'
    - Give me a few more words and I'll try to keep up.
    - I'm not sure what you mean yet. Could you say a bit more?
- id: fallbacks.statement
  replies:
    - I don't know much about that, but I'm listening. Tell me a bit more?
    - I'm not sure I've understood, though I'd like to. What's the story?
    - I see. What's got you thinking about that?
    - Go on. How do you feel about it?

# Chosen by the shape of the whole message.
- id: fallbacks.unknownWords
  replies:
    - I couldn't make that out. Was it a slip of the thumb, or a word I haven't learned?
    - That one's new to me. Could you try it in plain English?
    - I don't recognise that. Say it another way and I'll have another go.
- id: fallbacks.longStory
  replies:
    - Thank you for telling me all that. I may not have caught every detail. Which part matters most to you right now?
    - That's a lot to have on your mind. If you put the heart of it in one sentence, what would it be?
    - I'm glad you wrote it all out. How are you feeling about it now?
