# Replies that keep a topic going when the user adds something that no intent
# answers. These rules match the ID of Mynah's last reply, in lowercase words, so
# "grief parent" for grief.parent. One that matches its own ID lasts several turns.
- id: listening.loss
  match: ['^grief|loss$|bereavement']
  replies:
    - Thank you for sharing that. Small things like that are the ones that stay.
    - I'm listening. Say as much about them as you like.
    - There's a lot of love in the way you tell it.
    - That's a tender thing to carry. Take your time.
    - I'm glad you're saying it aloud. Is there someone who remembers them with you?
- id: listening.heartache
  match: ['love (breakup|ex|cheated|argument|stayorgo|controlling|rejected|divorce|fearoflosing|help|willreturn)|friends (fight|betrayed|leftout|drifting)|family (conflict|pressure|strict|parentsfighting|siblingfight)|heartbroken|misssomeone|unkindperson|heartache']
  replies:
    - No wonder it hurts. It's hard when it's someone who matters this much.
    - That's painful, and it makes sense that you keep turning it over.
    - I'm sorry. What do you wish they understood?
    - You don't have to work it all out today. What would help you through the next few hours?
    - That would knock anyone sideways. Go easy on yourself.
- id: listening.trouble
  match:
    - ^(crisis|aftercare(?! retraction))|trouble$|feelings (sad\w*|nothappy|depressed|crying|angry|annoyed|badday|lonely|unloved|anxious|panic|stressed|burnout|scared|overthinking|confused|lost|empty|guilty|mistake|embarrassed|jealous|disappointed|hurt|worthless|notbetter|givingup|lifeishard|homesick|future|vent|vulnerable|worried\w+|longday\w*)
    - badnews|feelingbad|sadbecause|worried|upsetwith|fedup|hateown|bullied|itwasbad|daily (stolen|housetrouble)|cannotsleep|work (boss|hatejob|fired|overworked|colleagues|jobatrisk|rejected|unemployed)|health (relative\w+|diagnosis|chronic)|teaching (noisy|tired|marking|few|struggling)\w*
  replies:
    - '{answer}. That''s a real weight to have on you.'
    - That sounds like a lot. I'm listening.
    - I can see why that's on your mind. What would make it even a little easier?
    - That's hard, and it makes sense that you feel it.
    - Thank you for explaining. Is there anyone near you who knows about this?
    - You've had plenty to deal with. One thing at a time is enough.
  followUp:
    yes: ["I'm glad. Lean on them a little, people usually like being asked."]
    no: ["Then I'm glad you told me. It may be worth telling one person you trust, too."]
    unsure: ["That's all right. You needn't have the answer now."]
- id: listening.money
  match: ['^(money|business)|money$']
  replies:
    - '{answer}, I see. How has that been working out?'
    - That all affects the sums. Writing down what comes in and goes out each day will show where you stand.
    - I follow. Which part of that is in your own hands this week?
    - Money matters are rarely simple. Small, steady steps are the safest kind.
    - That's useful to know. What are you thinking of doing about it?
- id: listening.study
  match: ['exams (?!passed|wentwell|none)\w+|school (homework\w*|\w+hard|essay|thesis|deadline)|study$']
  replies:
    - '{answer}, right. Try explaining it aloud without your notes. Wherever you stumble is the part to go over.'
    - I follow. Pick the smallest piece of that and give it twenty-five minutes.
    - That's worth a line on your study list. Would a classmate or teacher go through it with you?
    - One worked example often does more than an hour of reading. Start with one.
- id: listening.sport
  match: ['^(football|sports)|sport$']
  replies:
    - That's sport for you. Half the fun is going over it afterwards.
    - I can't watch, so I'll trust your verdict. What are you hoping for next?
    - You'd make a good pundit. Go on.
- id: listening.family
  match: ['^family|aboutsomeone']
  replies:
    - I like hearing about the people in your life. Are you close?
    - That helps me picture them. How is that for you?
    - Thanks for telling me. It's clear they matter to you.
- id: listening.joy
  match: ['feelings (happy|excited|goodday|proud|grateful|relieved|hopeful)|goodnews|othersgoodnews|gotjob|promoted|admitted|passed|wentwell|lookingforward|happybecause|^celebrations|joy$']
  replies:
    - That's lovely to hear. What are you most pleased about?
    - It gets better the more you tell me.
    - Enjoy it. Days like this are worth remembering.
- id: listening.ideas
  match: ['^(philosophy|politics)|doyouthink|opinion\w*|believein']
  replies:
    - That's a serious argument. What's the best case against it, do you think?
    - I can see the reasoning. Have you always thought so?
    - Plenty of thoughtful people would agree, and plenty wouldn't. That's what makes it worth talking about.
