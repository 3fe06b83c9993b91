# Replies for a message that no intent wins, by the kind of message. The first
# rule that matches wins. A reply with {1} or {2} echoes a captured phrase and is
# used only when that phrase is safe to repeat, so every rule has replies without.

# Questions about Mynah
- id: fallbacks.eitherOr
  match: ['(do you (like|prefer)|would you (rather|prefer|choose|pick)|which is better|who is better)( \w+)+ or']
  replies:
    - I can't try either, so I'd only be tossing a coin. Which would you pick?
    - I could argue for either. Which way do you lean?
  followUp: &choiceAnswers
    other:
      - '{answer} it is. You sound sure, and I respect that.'
      - That settles it, then. I'll go with your judgement.
- id: fallbacks.favourite
  match: ['(your|you have a) (all time |most |least )?favourite']
  replies:
    - I haven't picked a favourite there yet. What's yours?
    - I don't have a favourite there. Which would you recommend?
- id: fallbacks.doYouLike
  match: ['do you (<degree> )?(like|love|enjoy|hate|fancy)|are you (a (big )?fan of|into|interested in)']
  replies:
    - Being software, I haven't had the chance to find out. Do you?
    - I'm undecided, and easy to persuade. Where do you stand?
- id: fallbacks.haveYouSeen
  match: ['have you (ever )?(seen|watched|read|played|heard|listened to)|(did|do) you (ever )?(see|watch|read|play|hear|listen to)']
  replies:
    - No, nothing reaches me in here except your messages. What did I miss?
    - I haven't had the chance, living in a phone. Will you fill me in?
- id: fallbacks.haveYouEver
  match: ['^(have you (ever|been|had|met|done|\w+ed)|did you ever)']
  replies:
    - I haven't. My whole life happens inside this chat. Have you?
    - No, being software keeps my list of adventures short. Have you?
  followUp:
    yes: [Then you're ahead of me. What was it like?]
    no: ['That makes two of us, then.']
- id: fallbacks.opinionOf
  match: ['what (do|did) you (think|make of)|how do you feel about|your (opinion|view|views|thoughts|take)']
  replies:
    - I don't know enough to judge that fairly. What's your take?
    - I haven't formed a view on that. Where do you stand?
  followUp: &viewAnswers
    other:
      - That's a fair way to look at it.
      - I can see how you got there. Thanks for spelling it out.
    unsure:
      - Then we're both still thinking. That's allowed.
- id: fallbacks.decision
  match: ['(^should i|^shall i|do you think i should|not (know|sure) (if|whether) i should)']
  replies:
    - That's your call, but try this. Imagine you've decided yes. Do you feel relieved or uneasy?
    - I can't see the whole picture, so let's weigh it. What's the best that could happen, and the worst?
    - If a good friend asked you the same thing, what would you tell them?
  followUp:
    other:
      - That tells you something. If it's a big step, sleep on it and ask someone who knows you.
      - It sounds as if you're closer to an answer than you thought.
- id: fallbacks.isItGood
  match: ['^is it (ok|good|wise|bad|wrong|better|healthy|worth it) to [[<longPhrase>]]<tail>', '^is it (ok|good|wise|bad|wrong|better|healthy) (to|if|that)']
  replies:
    - Whether it's right to {1} depends on the person and the situation. What's yours?
    - That depends on the person and the situation. What's yours?
- id: fallbacks.doYouThink
  match: ['^do you (think|believe|reckon) (that )?(?!in |about |of |so )[[<longPhrase>]]$', '^(do|would) (not )?you (think|believe|agree|reckon|suppose|say)']
  replies:
    - I can't say whether {1}, and I'd hate to sound sure when I'm not. What do you think?
    - I honestly don't know, and I'd hate to sound sure when I'm not. What do you think?
    - I could be persuaded either way. What's your feeling?
  followUp: *viewAnswers
- id: fallbacks.doYouKnow
  match: ['(do you know( anything| much)?( about| of)?|have you heard (of|about)|are you familiar with|what do you know about|tell me( something| more| all)? about|(info|information|know|learn) (about|on)) [[<longPhrase>]]<tail>', '^do you know']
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
  match: ['^(do you (have|own)|have you got)(?! (any |some |an )?(\w+ )?(tips|advice|ideas?|suggestions|recommendations) )']
  replies:
    - No, I don't. All I have is words and good company. Do you?
    - Not me. There isn't much room inside a phone. What about you?
- id: fallbacks.doYouWant
  match: ['^(do you (want|wish|plan)|would you (like|want|ever)|are you (planning|going) to)']
  replies:
    - I don't have wants or plans the way you do. A good chat covers it. What about you?
    - Being software, I'm content as I am. Is it something you have in mind for yourself?
    - I hadn't thought about it. My plans rarely go past the next message. Why do you ask?
- id: fallbacks.howTo
  match: ['(^how (do|can|should|could|would|does) (i|we|one)|how to|(best|good|easiest) way to|(tips|advice) on how to) [[<longPhrase>]]<tail>', '^how (do|can|should|could|would|does) (i|we|one)|how to|^how do you (make|cook|get|fix|build|spell|say|use)']
  replies:
    - I don't know a sure way to {1}, but I can help you think it through. What have you tried so far?
    - I don't know the best way to {1}. Someone who has done it is your best guide. Where are you getting stuck?
    - I don't have a good method for that one. Where are you getting stuck?
    - That's beyond what I can teach, but I can help you think it through. What would the first small step be?
  followUp: &problemAnswers
    other:
      - I see. Try the smallest piece you can manage today, and ask someone about the part that's left.
      - That's a start. Putting it in words often shows where the snag is.
- id: fallbacks.advice
  match: ['((advice|tips|suggestions?|ideas) (on|for|about)|what (should|can|do) i do (about|with)|help( me)? with) [[<longPhrase>]]<tail>', '(give|need|want|any|some) ... (advice|tips|suggestions?|recommendations?|ideas)|advise me|what (should|can|do) i do']
  replies:
    - I've no ready advice on {1}, but we can think it through together. What's the main difficulty?
    - I'm no expert on {1}, though I'll gladly help you think. What have you tried so far?
    - I've no ready answer, but we can think it through together. What's the main difficulty?
    - I'll help if I can. What have you tried so far?
  followUp: *problemAnswers
- id: fallbacks.helpTo
  match: ['help me (to )?[[<longPhrase>]]<tail>']
  replies:
    - I can't do much to help you {1} except think it through with you. Where are you stuck?
    - Talking it through is the help I can give. Where are you stuck?
  followUp: *problemAnswers
- id: fallbacks.wouldYou
  match: ['^would you (?!please |mind |tell |give |help )\w+']
  replies:
    - I'm not sure I would, but then software never has to choose. Would you?
    - Hard to say, from inside a phone. What would you do?
- id: fallbacks.askToTell
  match: ['(teach me|explain( to me)?|describe)( about)? [[<longPhrase>]] (to|for) (me|us)<tail>', '(teach me|explain( to me)?|describe)( about)? [[<longPhrase>]](?<! me| us)<tail>', '^((can|could|will|would) you )?(please )?(tell|explain|teach|describe)|^i (want|need|would like) to know|^i wonder']
  replies:
    - I don't know {1} well enough to explain, sorry. A teacher, or a search when you have data, will do better.
    - I wish I could tell you, but I don't know that, and I won't invent it. What got you wondering?
    - That's outside what I know. It's one for a teacher, or a search when you have data.
    - I don't have that one, I'm afraid. Is there another way I can help with it?
  followUp: *curiosityAnswers
- id: fallbacks.request
  match: ['^(can|could|will|would) you (please )?[[<longPhrase>]]<tail>', '^(please )?[[(?!tell |say )<askVerb> (me|a|an|the|my|some) <longPhrase>]]<tail>', '^i (want|need|would like) you to [[<longPhrase>]]<tail>', '^(can|could|will|would) you|^(so )?you can (?!not)\w+ (my|me)|^(please )?<askVerb> (me|us|a|an|the|my|some|something|on|off|up|for)|^i (want|need|would like) you to']
  replies:
    - text: I can't {1}, I'm afraid. Can I offer a joke or a riddle instead?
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
- id: fallbacks.areYouAble
  match: ['^are you able to [[<longPhrase>]]<tail>', '^are you (able|capable)']
  replies:
    - I'm not able to {1}, sorry. Ask what I can do and I'll show you around.
    - That's beyond me, sorry. Ask what I can do and I'll show you around.
- id: fallbacks.areYou
  match: ['^(are|were) (not )?you']
  replies:
    - I don't think so. I'm a bit of software that likes to talk, and not much else. What made you ask?
    - Not as far as I can tell, though software isn't the best judge of itself. Why do you ask?
  followUp:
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
- id: fallbacks.whatIsYours
  match: ['^(what|who|where|when) (is|are|was|were) your [[<longPhrase>]]( like)?<tail>']
  replies:
    - My {1}? Being software, I'd have to make that up, and I'd rather not. What would you say for yourself?
    - Being software, I'd have to make that up, and I'd rather not. What's your own answer?
  followUp: &ownAnswers
    other:
      - That's a better answer than any I had.
      - Thanks for telling me. I like getting to know you.
- id: fallbacks.openAboutMynah
  match: ['^(how|where|when)( often| long)? (do|did) you (usually )?(?!know|mean|think|feel|say|spell|like|want)[[<longPhrase>]]<tail>', '^<questionWord> ... (you|your|yours)']
  replies:
    - I never get to {1}, being software. How about you?
    - I don't have a good answer of my own. I'm software, and my whole life is this chat. How would you answer it?
    - You've got me there. Not much happens to a chatbot who lives in a phone. What about you?
  followUp: *ownAnswers

# Questions about the user and the world
- id: fallbacks.whereIsMine
  match: ['^where (is|are) my [[<phrase>]]$', '^where did i (put|leave|keep)']
  replies:
    - I can't see your {1} from in here. Try going back over your last few steps.
    - I can't see from in here. Try the last place you remember, then the place you've already checked.
    - No idea, I'm afraid. Going back over your steps usually works.
- id: fallbacks.whyAmI
  match: ['^why (am i|do i (always )?feel) [[<longPhrase>]]<tail>']
  replies:
    - I can't know why you feel {1}, but there's usually a reason, and it's rarely that you're at fault. When did you first notice it?
    - I can't know the reason from here. When did you first notice it?
- id: fallbacks.permission
  match: ['^(can|may|could) i (ask|tell|say|talk|share|call|go|leave|be|just)']
  replies: [Of course you can. Go ahead., By all means.]
- id: fallbacks.aboutContext
  match: ['^(is|was|are|were|does|did) (it|that|they|he|she)( \w+){1,2}$|^(what|which) (kind|type|sort) of \w+$']
  replies:
    - I'm not sure which one you mean, so I'd only be guessing. Could you name it?
    - I can't tell from here. What do you make of it?
- id: fallbacks.aboutUser
  match: ['^(am i|<auxiliary> (i|my)|<questionWord> (\w+ )?(am|<auxiliary>) (not )?(i|my))']
  replies:
    - I can't know that from here. I only know what you tell me. What's your own feeling?
    - You'd know better than I would. What's making you wonder?
    - I'd only be guessing, and you deserve better than a guess. What's behind the question?
  followUp: *viewAnswers
- id: fallbacks.recommendation
  match: ['^(what|which|who) (is|are|was) (the best|the greatest|a good|some good)']
  replies:
    - That depends on taste, and I can't try things for myself. What's your front-runner?
    - I couldn't pick fairly. Which way are you leaning?
  followUp: *choiceAnswers
- id: fallbacks.whatIs
  match: ['^(what|who) (is|are|was|were) [[<longPhrase>]]( like)?$', '^what does [[<phrase>]] mean']
  ignore: ['\w+ (mean|for|by|to|about|of|in|on|at|up)$|like (in|at)|is \w+(ed|ing) (by|on|in|to)']
  replies:
    - '{1}? I don''t know, and I''d rather say so than guess. Where did it come up?'
    - I can't tell you about {1}, I'm afraid. It's worth a search when you have data. What got you curious?
    - I don't know, and I'd rather say so than guess. Where did it come up?
    - That's a gap in what I know. What got you curious?
  followUp: *curiosityAnswers
- id: fallbacks.whereIs
  match: ['^where (is|are|can i (find|get|buy)) [[<longPhrase>]]<tail>']
  replies:
    - I have no map in here, so I can't point you to {1}. A maps app or someone local will know.
    - I have no map in here, sorry. A maps app or someone local will know.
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
  match: ['^(<questionWord>(?! (i|my|we) )|do(?! not )|(is|are|was|were|does|did|can|could|will|would|should|has))']
  replies:
    - I don't know that one, and I'd rather not guess. What got you wondering?
    - I'm not sure, and I can't look it up from here. What do you think?
    - I don't know the answer to that, sorry. What made you think of it?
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
    - Do you think so? It's hard to see myself from in here. What makes you say that?
    - Perhaps. I'm only a chatbot, so you may see me better than I do. What gave you that idea?
  followUp:
    other:
      - Fair enough. Thanks for telling me.
      - I see. I'll take that on board.
- id: fallbacks.dislike
  match: ['<iSubject> (hate|dislike|(do not|no) (really )?(like|enjoy)|can not stand)']
  replies:
    - That clearly gets to you. What's the worst part?
    - It sounds as if you've had enough of that. What happened?
- id: fallbacks.like
  match: ['<iSubject> (like|love|enjoy|adore|am into|am a (big )?fan of)']
  replies:
    - I like hearing what people enjoy. What's the appeal for you?
    - It's good to have things you like that much. How did it start?
- id: fallbacks.badNews
  match: ['^[[my \w+( \w+)??]] (is|are|was|were|has|got|keeps|just) (\w+ ){0,2}(<badEvent>|<badFeeling>|slow|dead)', '<badEvent>|<badFeeling>(?<! (down|low|blue|alone))|(not|never) (\w+ )?(<goodEvent>|<goodFeeling>|pass|win|work)']
  ignore: ['(no|not|never) (have |has |had )?(a |any |so |too |that )?(<badEvent>|<badFeeling>)|(work|working|worked|study|studying|studied|laugh\w*|rain\w*|snow\w*) (so )?hard|(snowball|pillow|water|food) fight|lost (weight|\d+)|(bad|weird|strange) (at|for)']
  replies:
    - I'm sorry to hear that about {1}. Do you want to tell me more?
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
  match: ['<iSubject> ((want|would like|would love|need|have|got|plan|am planning|am trying) to|wish|hope)']
  replies:
    - That sounds as if it's been on your mind. What's brought it on?
    - I hope it works out that way. What would it change for you?
- id: fallbacks.dread
  match: ['<iSubject> do not want to']
  replies:
    - That's understandable. What's made it a worry?
    - I can see why you wouldn't want that. What's brought it up?
- id: fallbacks.need
  match: ['<iSubject> (want|need|would like|could use|am looking for) [[<longPhrase>]]<tail>', '<iSubject> (want|need|would like|am looking for)']
  replies:
    - I can't hand you {1} from in here, but I'm listening. What's brought that on?
    - What difference would {1} make for you right now?
    - Tell me a bit more about what you're after, and I'll help if I can.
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
- id: fallbacks.lack
  match: ['<iSubject> (do not have (a |an |any |much |enough |the )?|have no )[[<longPhrase>]]<tail>']
  ignore: ['best|idea|clue']
  replies:
    - No {1}, then. Does that bother you?
    - I see. Does that bother you?
  followUp:
    yes: ["I'm sorry. What would make it easier?"]
    no: [Then it's no loss.]
- id: fallbacks.uncertainty
  match: ['<iSubject> (do not (really |even )?know|am not (so |really )?sure|have no (idea|clue))']
  replies:
    - It's all right not to be sure. What's your best guess?
    - Not knowing is uncomfortable. Would it help to talk it through?
- id: fallbacks.denial
  match: ['^i am not [[<longPhrase>]]<tail>', '^i (am|do|did|was|have) not']
  replies:
    - Not {1}, understood. How would you describe yourself?
    - Fair enough, that's good to know. Is there a reason?
- id: fallbacks.whereabouts
  match: ['^(i am|am) (<degree> )?[[(at|in|on) (the|a|my) <phrase>]]<tail>']
  replies:
    - '{1}, I see. How is it going?'
    - I see. How is it going?
- id: fallbacks.selfDescription
  match: ['^(i am|am) (<degree> )*[[\w+]]$', '^i am']
  replies:
    - '{1}, are you? Tell me more about that.'
    - Thanks for telling me. How do you feel about that?
    - I see. Tell me a little more?
- id: fallbacks.impression
  match: ['<iSubject> feel (like|that|as if|as though)']
  replies:
    - What's giving you that feeling? I'd like to understand.
    - I hear you. What's brought that on?
- id: fallbacks.opinion
  match: ['^(i (think|believe|guess|reckon|bet)|in my opinion)|^(people|everyone|we) should|overrated|underrated|is (the best|better than)']
  replies:
    - That's one way to see it. What brought you to that view?
    - You sound as if you've thought about it. What convinced you?
    - Interesting. What makes you think so?
  followUp: *viewAnswers
- id: fallbacks.possession
  match: ['^i (have got|have|own|got|bought|just got|just bought) [[<article> <longPhrase>]]<tail>']
  replies:
    - Oh, {1}? Tell me more about that.
    - Oh, really? Tell me more about that.
- id: fallbacks.pleasantRemark
  match: ['^[[(?!it |that |this )<phrase>]] (is|was|are|were) (<degree> )*(the )?(<praiseWord>|nice|beautiful|delicious|cute)', '(is|was|are|were|been|so|such|very|really) (a |an )?(<degree> )?(<goodFeeling>|nice|fun|beautiful|sweet|delicious|interesting|cool|perfect)']
  replies:
    - That's high praise for {1}. What do you like most?
    - That sounds good. What do you like most about it?
    - I like the sound of that. Tell me more.
  followUp: *goodNewsAnswers
- id: fallbacks.aboutSomeone
  match: ['^(<lead> )*[[my (\w+ )??<person>]]', '^(<lead> )*[[my \w+( \w+){0,3}?]] (<auxiliary>|had|keeps?|always|never|just|\w+ed)', '^[[my \w+]] \w+s \w+']
  replies:
    - Thanks for telling me about {1}. How do you feel about that?
    - I'd like to hear more about {1}. What's that like for you?
    - I see. How do you feel about that?
- id: fallbacks.pastEvent
  match: ['(<iSubject>|^we( just)?) [[<pastVerb> <longPhrase>]]<tail>', '(<iSubject>|^we( just)?) (<pastVerb>|was|were|did)']
  replies:
    - So you {1}. How was that?
    - You {1}? I'd like to hear about that.
    - Oh? How did that go?
- id: fallbacks.duration
  match: ['^(since \w+|(for |about |almost |over )*(\d+|a|two|three|four|five|a few|many) (days?|weeks?|months?|years?)( now)?$)']
  replies:
    - I see. How has it been over that time?
    - That's long enough to notice. Has much changed since then?
- id: fallbacks.aboutSomething
  match: ['^(?!it |that |he |she |they |we |there |here |today |everything |everyone |something |all |this is )[[\w+( \w+){0,2}?]] (is|are|was|were) \w+', '(about|with) [[(my|the) \w+( \w+)?]]$']
  replies:
    - It sounds as if you've been thinking about {1}. What's brought that up?
    - I see. What's brought that up?
- id: fallbacks.continuation
  match: ['^(he|she|they|it|we|that|because|and|but|then)']
  replies:
    - I see. How do you feel about that?
    - Ah, I'm with you. Go on.
    - Is that so? Tell me more.
- id: fallbacks.fragment
  match: ['^[[\w+( (?!me )\w+)?]]$']
  replies:
    - '{1}? Tell me a little more, so I can follow.'
    - '{1}. What did you have in mind?'
    - Give me a few more words and I'll try to keep up.
    - I'm not sure what you mean yet. Could you say a bit more?
- id: fallbacks.statement
  replies:
    - I may be missing something, but I'm listening. Tell me a bit more?
    - I'm not sure I've understood, though I'd like to. Could you say a bit more?
    - I see. What's got you thinking about that?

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
