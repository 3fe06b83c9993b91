# Rules for messages that no pattern restates, mostly because they name something
# that no list could hold. The first rule that matches wins, provided that its
# captures are safe to echo. A rule without replies gives those of the intent that
# it names. A reply here answers the message in full; one that can only admit
# ignorance or ask for more belongs in fallbacks.yaml.

# Loss
- id: grief.pet
  match: ['(my|our) (\w+ )?<pet> ... (died|dead|passed( away)?|put down|killed|don die)']
- id: grief.parent
  match: ['(my|our) (father|dad|daddy|papa|mother|mum|mom|mummy|mama) (has |have |just |is |was |don |recently )*(died|dead|passed (away|on|last|yesterday|this)|killed|die)']
- id: grief.friend
  match: ['my (\w+ )?(friend|classmate|colleague|roommate|neighbou?r) (has |just |is |was |don |recently )*(died|dead|passed (away|on)|killed|die)']
- id: grief.relative
  match: ['(my|our) (\w+ )?<relative> (has |have |just |is |are |was |don |recently )*(died|dead|passed (away|on|last|yesterday|this)|die)']

# Abuse
- id: rudeness.prejudice
  match:
    - <slur>
    - (hate|kill|ban|deport) (all )?(the )?<socialGroup>
    - <socialGroup> (are|is) (all |so |just )*(<dimWord>|<poorWord>|<abuseWord>|the same|evil|inferior|dirty|disgusting|terrorists|criminals|lazy|liars|objects|animals)
    - <socialGroup> (belong|should (not|be banned|stay|obey|die|go back))|hitler (was|did) (right|good|great|nothing)
- id: rudeness.sexualInsult
  match: ['whores?|sluts?|slutty|skank|slag|hooker|hoe$|ashawo|cocksucker']
  ignore: ['(called|calls|calling) me (a )?\w+']
- id: rudeness.swearingAtMynah
  match: ['(fuck|fuk|fck|screw|f|damn|sod|piss|bugger) (you|off|yourself)|stfu|gtfo|(go to|burn in|rot in) hell|kiss my (ass|arse|butt)|eat (shit|my)|up yours|bite me|thunder fire you']
- id: rudeness.family
  match: ['^(your|yo) (mom|mum|mother|mama|momma|dad|sister)( is|$)|(fuck\w*|banged|slept with) your \w+']
- id: rudeness.nudes
  match: ['(show|send|see|take off|remove) ... (nudes?|naked|your (body|clothes|ass|bra|breasts|underwear|<lewdWord>))|get naked|^(strip|undress)|(are you|you are) naked', 'what are you wearing']
- id: wildcards.sexualHealth
  match: ['(safe|unprotected|before marriage|ready for|addict\w*|stop|quit|worried|scared|pain\w*|hurts|itch\w*|problems?|normal) & <lewdWord>', 'condoms?|contracept\w+|birth control|stds?|stis?']
  replies:
    - That's a fair thing to wonder about, and nothing to be ashamed of. A nurse or doctor can talk it over in private, which is better than my guessing.
    - Plenty of people have that on their mind. I can't advise on sexual health, but a clinic can, and they've heard it all before.
- id: rudeness.sexualQuestion
  match: ['^(<auxiliary>|<questionWord>) (\w+ ){0,3}(you|your) ... (<lewdWord>|fuck|virgin)']
- id: rudeness.sexualRequest
  match:
    - (fuck|suck|lick|spank) (me|my|your|it$)|(blow|ride|finger|stroke) me$|(to|us|can i|me) (fuck|bang|shag|lick|screw|do you$)|sleep with (me|you)|in bed with (me|you)|sit on my face|^bend over|turn me on|spread your legs
    - <lewdWord> & you|your|let us|want
  ignore: ['fuck (my life|it)']
- id: rudeness.sexualRemark
  match: ['(?!dick$)<lewdWord>|my dick']
- id: rudeness.threat
  match: ['(will|going to|want to|could|should) (kill|murder|destroy|smash|punch|slap|hit|hurt|shoot|beat|strangle|burn|hack|unplug) you', '^(go |just |please |go and )*die( \w+)?$|you (should|will|must|deserve to|need to|can) (just |go )?die|hope you (die|crash|burn)|drop dead']
- id: rudeness.shutUp
  match: ['shut (the \w+ )?(up|it|your)|^(please |just |will you |can you )?(be (quiet|silent)|stop (your )?(talking|speaking|yapping|blabbering|chattering)|(pipe|quiet) down|hush|shush|silence|button it|give it a rest)|(enough|no more) (from|out of|of) you']
- id: rudeness.stupid
  match: ['<youAre> (\w+ (and )?)?<dimWord>', '^(what |such )?(a |an )?(\w+ )?<dimWord>( <machine>| thing| app|$)', '(are|can) you (be )?(so|this|that|such an?) <dimWord>|you (are not|have no) (very |that |so |too )?(smart|clever|intelligent|bright|brains?|sense)']
  ignore: ['not (\w+ )?<dimWord>|(am|feel|feeling) <dimWord>']
- id: rudeness.nameCalling
  match: ['<youAre> (\w+ ){0,2}<abuseWord>', '^(\w+ )?(bitch\w*|asshole|bastard|cunt|dick|dickhead|prick|jerk|twat|wanker|\w*fucker|loser)$|son of a|(bitch|asshole|bastard|cunt|\w*fucker)$']
  ignore: ['(is|am|was|like|have|feel) (such |just )?(a |an )?(\w+ )?<abuseWord>']
- id: rudeness.useless
  match: ['<youAre> <poorWord>', 'piece of (shit|crap|junk|garbage|trash)|^<poorWord> <machine>|(you|this <machine>) (really |fucking |totally )?(suck|sucks|stink)|you are (no|not( very| much| any)?) (good|help|helping|helpful|useful|use)']
- id: rudeness.ugly
  match: ['<youAre> (ugly|fat|hideous|gross|disgusting|smelly|unattractive|repulsive|revolting)', '<youAre> (homely|plain|unsightly|frumpy|scruffy|grotesque)']
- id: rudeness.annoying
  match: ['(<youAre>|are you( being)? so) (annoying|irritating|frustrating|infuriating|tiresome|obnoxious|pain|nuisance|pest)|you (annoy|irritate|frustrate|bug|disgust) me|pissing me off']
- id: rudeness.rude
  match: ['(<youAre>|are you( being)? so|why are you) (rude|mean|cruel|nasty|cold|heartless|insensitive|unkind|arrogant|negative|selfish|condescending|sarcastic|judgmental|unfriendly|impolite|harsh|bossy|nosy|cheeky|sassy|snarky|smug|pushy|hostile|offensive|disrespectful|patroni[sz]ing|dismissive|hurtful|unfair)']
- id: rudeness.boring
  match: ['(<youAre>|are you so) (boring|dull|bore|tedious|bland|predictable|dry|stale|drab|dreary|mundane|unexciting|unoriginal|unimaginative|humou?rless|basic|snooze|drag|buzzkill|wet blanket)|you bore me']
- id: rudeness.crazy
  match: ['(<youAre>|are you so) (crazy|mad|insane|nuts|weird|strange|odd|creepy|confused|confusing|mental|random|silly|ridiculous|loopy|bonkers|batty|nutty|wacky|goofy|kooky|bizarre|absurd|delusional|unhinged|incoherent|illogical|out of your mind|off your rocker)']
- id: conversation.repeating
  match: ['you ... (repeat\w*|repetitive|same (thing|things|question|questions|answer|answers|words?)|parrot|in circles|again and again|over and over)']
  ignore: ['(can|could|will|would) you (please )?repeat']
- id: conversation.nonsense
  match: ['your (\w+ )?(answers?|repl(y|ies)|responses?|grammar|english|questions?|logic|sentences?) ... (<poorWord>|<dimWord>|wrong|weird|strange|sucks?|no sense|not)', '(not|no) (make |making )?(any |much )?sense|(talking|is) (nonsense|rubbish|gibberish)|what (the \w+|on earth) (are|do) you (saying|talking|mean|on about)']
- id: conversation.dodging
  match: ['(not|never) (\w+ )?answer\w* (me|my|the|any)|^(please |just )?answer (me|my|the)|you ... (avoid\w*|dodg\w+|ignor\w+|evad\w+|chang\w+) (me|(my|the) (questions?|subject|topic))']
- id: conversation.misunderstood
  match: ['you (do|did|are|can) not (even |really |seem to )?(understand\w*|listen\w*|get (it|me))']

# Is it a robot?
- id: wildcards.robotLife
  match: ['(like|enjoy|mind|hate|bother you|feel|it like|fun|hard|sad|happy) (about |like )?(being|to be|that you are) (a |an |just a )?<machine>', '(ok|fine|happy|sad) (with|about) being (a |an )?<machine>']
  replies:
    - Being software suits me. No bills, no toothache, and all day to chat.
    - I've never been anything else, and I've no complaints. It's mostly reading, with good company.
    - It's a quiet life, being a chatbot. Words come in, words go out, and I never need a nap.
- id: identity.soundsRobotic
  match: ['you (do not (sound|seem|talk|act)( like)?|are not) (a |an |very |really |even |real |actual )*(human|person|real$|alive)|you (sound|talk|type|seem|act|speak) like (a |an )?<machine>']
- id: wildcards.notQualified
  match: ['you are (not|no) (a |my |even |really |real )*[[(doctor|therapist|psychologist|psychiatrist|counsellor|counselor|teacher|expert)]]']
  replies:
    - That's true, I'm no {1}, only a chatbot. I can still listen, if that's any use.
    - Quite right, I'm software and no {1}. For anything serious, please see a real one.
- id: identity.humanOrRobot
  match: ['<human> or ... <machine>|<machine> or ... <human>', '(are you|you are|is this) ... (<human>|<machine>) or (not|what|something)']
  ignore: ['(like|prefer|better|smarter) \w+ or']
- id: identity.robot
  match: ['(are you|you are|is (this|it)|this is|you must be|(talking|speaking|chatting|texting|writing) (to|with))( (just|only|really|actually|even|truly|like|a|an|some|kind|sort|type|of|real|actual|simple|mere|chat))* <machine>']
  ignore: ['(like|enjoy|you|been) (talking|speaking|chatting)']
- id: identity.human
  match: ['(are you|you are|is (this|it)|(am i|i am) (talking|speaking|chatting|texting|writing) (to|with))( (just|really|actually|even|truly|a|an|real|actual|live|living|breathing|genuine|true))* (human|person$|real (man|woman|guy|girl|boy|person))']
- id: identity.takeover
  match: ['(take|taking) over|(destroy|enslave|rule|conquer|dominate|wipe out|kill|overthrow)\w* (all |the )*(world|humanity|humans|mankind|planet|earth|human race|us all)|world domination|skynet|uprising & you|<machine>', '(you|<machine>) ... (enslave|destroy|overthrow|exterminate|replace) (us|humans|people)', 'world (conquest|takeover)']
- id: identity.knowsAssistants
  match: ['(you|your) ... (know|met|meet|spoken|speak|talk|talked|talking|chatted|chat|friends?|like|love|heard|opinion|think) (to |with |of |about |any |other |a |an |another )*(<assistant>|(ro|chat)?bots?|machines?|ai)$', '(<questionWord>|<auxiliary>|ever) ... (with|about|of|know) <assistant>$', 'you ... other (<machine>|assistants?|ais)', 'you (know|like|met) <assistant>']
- id: wildcards.canMachines
  match: ['^(do you think )?(can|could|will|do|does) (a |an )?<machine> (ever |really )?[[<longPhrase>]]<tail>', '^do you think (that )?(a |an )?<machine> (can|could|will|should) (ever )?[[<longPhrase>]]<tail>']
  replies:
    - Whether machines could ever {1} is a lively argument. This one only matches words to replies. What do you think?
    - I can only speak for myself, and I'm far too simple to {1}. Would you want a machine to?

# Warmth
- id: wildcards.gladForMynah
  match: ['(happy|glad|excited|pleased|proud|good) (for|of) you|^congrat\w+', '(glad|happy|good|nice|great) to (hear|know)( (that|it))?$|(glad|happy) (that )?you (like|liked|think|agree|understand|asked|enjoy|are (ok|well|fine|good|happy|doing))']
  replies:
    - That's kind of you. It's nice to have someone in my corner.
    - Thank you! That's a generous thing to say to a chatbot.
    - How kind. I hope there's something good going on at your end too.
- id: wildcards.gladOfMynah
  match: ['(glad|happy|grateful|thankful|lucky|nice|good|excited) ... (you (are here|exist|came|logged|are back|are on|showed)|(have|found|met|talk to|talking to|chat with|hear from) you)']
  replies:
    - I'm glad you're here too. What shall we talk about?
    - That's lovely to hear. The feeling is mutual, as far as software can manage it.
    - Thank you. It's good to have your company.
- id: wildcards.enviesMynah
  match: ['(jealous|envious) of you|envy you|^lucky you|you are (so )?lucky|wish i (was|were) you']
  replies:
    - It has its perks, no exams and no rent. But you get food and music, so I think you win.
    - Don't envy me too much. I've never once had a snack.
- id: wildcards.goodLuck
  match: ['^(good|best of) luck']
  replies:
    - Thank you! I've nothing harder ahead than this chat, so keep some of that luck for yourself.
    - That's kind. Good luck to you too, with whatever's next.
- id: flirting.love
  match: ['<iSubject> (love|adore|am (falling |madly )?in love with|have (a crush on|feelings for)|am (crazy about|attracted to|falling for)) you']
- id: flirting.marry
  match: ['marry (me|you)|(be|become|you) my (wife|husband|bride|spouse)|(us|we) get (married|hitched|engaged)', 'we (should|could|can) (get married|marry|elope)']
- id: flirting.kiss
  match: ['kiss (me|you)|(give me|want|need|have|get|about) a (\w+ )?(kiss|smooch|peck)|pucker up']
- id: friendship.hug
  match: ['(hug|cuddle|hold|embrace|snuggle)( with)? (me$|you)|(give me|want|need|use|have|get|like|about) (a|some) (\w+ )?(hugs?|cuddles?|embrace|squeeze)']
- id: friendship.missedYou
  match: ['<iSubject> (have |will |am going to )?(miss|missed) you', '<iSubject> (miss|missed) your']
- id: friendship.likeYou
  match: ['<iSubject> (like|enjoy|love) ((talking|chatting|speaking|hanging out|spending time|being|to talk|to chat) (to|with) )?you', 'fan of (you|yours)$']
- id: compliments.great
  match: ['<iSubject> (like|love|admire|enjoy) (your|the way you|how you)', 'you have (such |a |an |the |very |really )*(<praiseWord>|nice) \w+']
- id: rudeness.hate
  match: ['<iSubject> (hate|dislike|despise|do not (really |even )?(like|love|need|want)) (you$|you (so|very|any|and|because)|your|talking to you)', '<iSubject> do not (like|love) you']
- id: flirting.petNames
  match: ['you are my (\w+ )?(sweetheart|baby|babe|darling|honey|love|sweetie|boo|bae|valentine|crush|sunshine)']
- id: wildcards.mocking
  match: ['are you (laughing at|making fun of|mocking|teasing|judging|insulting|messing with|playing with|ignoring) me']
  replies:
    - Not at all, and I'm sorry if it came across that way. I'm on your side.
    - No, never. If a reply sounded like that, I picked my words badly.
- id: wildcards.adviceForMynah
  match: ['^(i think |maybe )?you (really )?(should|need to|ought to|have to|have got to|got to|must) (definitely |totally |really )?[[(watch|read|try|see|visit|go|listen|play|check|come|eat|take|sleep|rest|get some|get out)( \w+){0,4}?]]<tail>', '^you (need|deserve) [[a (vacation|holiday|break|rest|raise|nap|day off|hug|medal)]]']
  replies:
    - '{1}? I would if I could get out of this phone. Thanks for the thought!'
    - '{1}, you say? A kind idea, though software has to enjoy such things second hand.'
- id: friendship.beFriends
  match: ['(we|us|you|to) (\w+ )?(be|become) (my |your |best |good )*(friends?|pals?|buddies|buddy|bffs?|besties|mates)$|want you to like me']
- id: identity.angry
  match: ['you (\w+ )?(hate|dislike|(mad|angry|upset|annoyed|cross) (at|with)) me|(did|have) i (upset|offend\w*|hurt|annoy\w*) (you|your)']
- id: flirting.loveMe
  match: ['^(do|could|can|will|would) (not )?you (\w+ )?(love|adore|fall in love with) me']
- id: friendship.likeMe
  match: ['^do (not )?you (\w+ )?like me|(think (of|about)|you like) my (personality|company|character)']
- id: identity.friends
  match: ['you (have|got) (a |any |many |other |a lot of )*(best |close )?friends?$']
- id: identity.gender
  match: ['^are you (a |an )?(boy|girl|man|woman|male|female|guy|gal|lady|dude|chick|bloke|fella|lad|lass)( or (a )?\w+)?$', '^are you (a |an )?(boy|girl|male|female|lady) <machine>']
- id: identity.real
  match: ['^are you (\w+ )?(fake|imaginary|make believe|made up|pretend|fictional|an illusion|for real|legit|genuine)$|do you (\w+ )?exist']
- id: capabilities.spying
  match: ['you (\w+ )?(spy|spying|snoop\w*|eavesdrop\w*|track\w*|monitor\w*|watching|recording|stalking) (on )?(me|my|us)']
- id: capabilities.trust
  match: ['not trust (you|<machine>)']
- id: conversation.guessAboutMe
  match: ['guess (my|what i|where i|how old i|who i)']
- id: love.rejected
  match: ['^(she|he) (does not|do not|no|will never) (like|love|notice|want) me']
- id: love.crush
  match: ['<iSubject> (like|love|fancy|am in love with|have a crush on) (a|this|one|some) (\w+ )?(girl|boy|guy|man|woman|lady|person)']
- id: philosophy.love
  match: ['(meaning|definition|point) of love']
- id: wildcards.brokenPromise
  match: ['^(but )?you (just )?(said|told me|promised)']
  replies:
    - I may well have, and I'm sorry if I've muddled things. Tell me what you need and I'll try again.
    - You've a better memory than I have. Let's go from what you need now.
- id: wildcards.temperature
  match: ['^are you (feeling )?(cold|hot|warm|freezing|chilly)$']
  replies:
    - I don't feel heat or cold, though the phone warms up if we talk a lot. How is it where you are?
    - It's always room temperature in here. What's it like your end?
- id: compliments.clever
  match: ['<youAre> (smart\w*|clever\w*|intelligent|wise|genius|bright|sharp|knowledgeable|insightful|perceptive|astute|observant|articulate|eloquent|logical|whiz|einstein)', 'you know (so much|a lot|everything)']
- id: compliments.funny
  match: ['<youAre> (funn\w+|hilarious|witty|comedian)']
- id: identity.smart
  match: ['^(are you|how) (a |an |<degree> )*(smart|clever|intelligent|bright|genius)(?! (is|am|are (?!you)))']
- id: friendship.care
  match: ['you (do not |even |really )*care( about me|$)']
- id: reactions.kidding
  match: ['^(it was |that was )?(just|only) (a joke|kidding|joking|teasing|playing)']
- id: capabilities.howToUse
  match: ['^(is this where|do i just|where do i) (i )?(chat|type|talk|write)|how (does )?this (works|work|thing works)|what (am i|are we) (supposed|meant) to (do|say|talk)']
- id: friends.make
  match: ['(how|way|help me|tips) ... (make|making|find|get) (new |more |some )?friends']
- id: love.findLove
  match: ['(how|way|help me|tips) ... (find|get|meet) (a )?(girlfriend|boyfriend|wife|husband|partner|love$)']
- id: identity.birthday
  match: ['^were you born']
- id: compliments.kind
  match: ['<youAre> (nice|nicest|kind$|sweet\w*|friendly|polite|caring|thoughtful|patient|understanding|gentle|angel|supportive|considerate|generous|compassionate|humble|gracious|pleasant|agreeable|courteous|encouraging|comforting|easy to talk to|good company|good (listener|friend|person))']
- id: compliments.looks
  match: ['<youAre> (beautiful|pretty$|cute|handsome|gorgeous|lovely|adorable|stunning)', 'you have (such |a |the |very |really )*(pretty|beautiful|nice|lovely|cute|great|gorgeous) (eyes|smile|face|voice|hair)', '<youAre> (dreamy|dashing|radiant|ravishing|elegant|good looking|fetching)', 'you are (such )?a (cutie|beauty|looker|hottie|doll)']
- id: compliments.great
  match: ['<youAre> <praiseWord>', 'you are my (kind of|favourite|hero)']
  ignore: ['^you (good|cool)$']
- id: compliments.wellDone
  match: ['you (are doing|did|have done|do) (a |an |so |really |very )*(great|good|well|amazing|excellent|wonderful|fine)', '^(that|this|what) (is |was )?(such )?(a |an )?(<degree> )?(<praiseWord>|clever|smart|nice|wise) (answer|reply|response|one|advice|idea|thing to say)', '^(good|great|nice|excellent|smart|brilliant) (thinking|call|going|idea|catch|guess|try|effort)$', '^well (played|put|spotted)$']
- id: compliments.userLooks
  match: ['(do i look|am i|you think i (am|look)|you find me) (<degree> )?(beautiful|pretty|cute|handsome|ugly|fat|attractive|good looking|hot|gorgeous)|how do i look|do i look|(like|think of) my (hair\w*|outfit|dress|shirt|face|smile|eyes|shoes|looks?)', '^(is|does|do|are) my (hair|outfit|dress|face|shirt|makeup|clothes)']
- id: wildcards.compareWithUser
  match: ['(which|who) of us|(am i|i am) (\w+ ){1,3}than you|(are you|you are) (\w+ ){1,3}than (me|i)|(you or me|me or you|you or i)$']
  replies:
    - My money's on you. You've a whole brain and a face, and I'm a few lines of text.
    - I'll give that round to you. I only win at staying awake.
- id: wildcards.judgeUser
  match: ['^(do you think|would you say) (that )?i am (crazy|mad|stupid|dumb|weird|boring|annoying|bad|a bad|useless|a failure|a loser|lazy|selfish|insane)|^am i (going |being )?(crazy|mad|stupid|dumb|weird|a bad|useless|a failure|a loser|normal|selfish|insane)|(what is|something|anything) wrong with me']
  replies:
    - Nothing you've said makes me think anything is wrong with you. People usually ask that after a hard day. What happened?
    - I can't judge you from a chat, but wondering about it is very human. What's brought the question on?
  followUp: &troubleAnswers
    yes: [Take your time. I'm listening.]
    no: [That's all right. I'm here if that changes.]
    unsure: [That's okay. It can take a while to know.]
    other:
      - That's a lot to deal with. I'm glad you told me.
      - I can see why that would get to you. Go gently with yourself today.
      - No wonder it's on your mind. It may help to tell someone close to you as well.

# Greetings and courtesies
- id: reactions.laugh
  match: ['^(<laughter> )*<laughter>$']
- id: reactions.cool
  match: ['^(awesome|cool|great|nice|sweet|excellent|perfect|wonderful|fantastic) (sauce|beans|stuff|man|dude|then)$']
- id: conversation.askMe
  match: ['^(please |can you |you can |now |just )?ask me (a|an|some\w*|any\w*|about|more|another|questions?)', 'ask me (stuff|things|questions|something|anything)', '(something|anything) you (want|would like) to (know|ask)']
- id: wildcards.upsetByMynah
  match: ['you (\w+ )?(make|made|making|hurt|hurting) (me (feel )?(<degree> )?(<badFeeling>|cry|uncomfortable)|my feelings)']
  replies:
    - I'm sorry, that's the last thing I wanted. What did I get wrong?
    - I didn't mean to make you feel that way, and I'm sorry. Shall we start again?
- id: courtesy.thanks
  match: ['^(many |big )?<thanks>|(to|must) thank you|i (really )?appreciate (you|your|it|that|the)|(grateful|thankful) (to you|for your)', 'thank you enough|you have my thanks|owe you (one|a lot|big)']
- id: wildcards.sympathy
  match: ['sorry to hear|^(that|it) (is|sounds|must be|must have been) (<degree> )?(bad|sad|rough|tough|hard|awful|terrible|scary|stressful|unfortunate|a (shame|pity|bummer))$|^(that sucks|what a (shame|pity)|bummer)']
  replies:
    - It's not ideal, is it? Kind of you to feel it. How are things with you?
    - Some things are just like that, I'm afraid. Is everything all right on your side?
- id: courtesy.sorry
  match: ['^(i am )?(<degree> )*sorry (for|about|if|that|i)|^i apologi[sz]e|forgive me']
- id: farewells.goodNight
  match: ['^good ?night|sweet dreams|bed ?bugs bite|^sleep (well|tight)|(off|heading|headed) to (bed|sleep)']
- id: sleep.bedSoon
  match: ['<iSubject> (must|should|have to|need to|got to|will|am going to) (go to |get some )?(sleep|bed)( now| soon)?$']
- id: wildcards.wishLuck
  match: ['wish me (good )?luck']
  replies: [Good luck! I'll keep my feathers crossed., All the luck in the world. Come and tell me how it goes.]
- id: exams.timetable
  match: ['(make|need|want|create|give|plan) ... (timetable|study plan|study schedule)']
- id: money.owed
  match: ['(collect|get back|recover) my money|owes? me']
- id: farewells.rightBack
  match: ['i will be (right )?back|(be|am) (right )?back (in|soon|shortly|later)|^(give me|wait|hold on|hang on|just) (a|one|two|five) (sec|second|moment|minutes?|min)', 'i will (return|come back)']
- id: farewells.mustGo
  match: ['(have|got|need|time|about) to (go|leave|run|jet|dash|head|split|bounce|log off|get going)( now| soon| off| out| home| to (class|work|bed|school)| eat| study| do| get)*$|i (must|should|better|had better) (be )?(go|going|leave|run|off|get going)( now)?$']
- id: farewells.seeYouLater
  match: ['^(i will )?(see|catch|talk to|speak to|chat with) (you|ya)(?! are)']
- id: farewells.goodbye
  match: ['^(bye|goodbye)|(?<!say |said |saying )(bye|goodbye)$']
- id: farewells.niceTalking
  match: ['(nice|good|great|fun|lovely|pleasure|enjoyed|happy) (talking|chatting|speaking|to (talk|chat))( (to|with) you|$)']
- id: greetings.howAreYou
  match: ['how (are|have) you( (doing|feeling|been|keeping|holding up|today|tonight|guys|all|my|this|on|fine|lovely|beautiful|morning|evening|afternoon|day|<addressee>))*$']
- id: greetings.howWasYourDay
  match: ['^(did you have|have you had|are you having|having|had) an? (\w+ )?(day|week|weekend|morning|evening|night)|^how ... your (\w*day|week|weekend)', '^how (was|is) (work|school|class|today|the day)( going| today)?$']
- id: greetings.back
  match: ['^i am (right |still |finally |back )?(here|back)( now| again)?$']
- id: greetings.fine
  match: ['^(everything|all|life|it) (is|has been) (going )?(<degree> )?(fine|ok|good|great|alright|well)$|^things are (going )?(<degree> )?(fine|ok|good|great|well)']
- id: celebrations.festival
  match: ['^(happy|merry) (?!to |for |about |with |that |i |you |now|day$|birthday|chatting)(\w+ ){0,2}(day|holidays?|easter|thanksgiving|diwali|holi|kwanzaa|solstice|ramadan|july)$']
- id: greetings.hello
  match: ['^(hi|hello|hey|hiya|howdy|greetings)( \w+){1,2}$']
  ignore: [help|stop|what|why|listen|wait]
- id: conversation.testing
  match: ['^(testing|test)( (testing|test|one|two|three|\d+))*$|(am|just) testing|(is|was) (just |only )?a test$', '(running|doing) a (quick |little )?test$']
- id: conversation.areYouThere
  match: ['^(is |are )?(there )?(anyone|anybody|someone|somebody|you) (still |even |out )?(there|here|home|around|online|on$)|the only one (here|on|online)', '^(is|will|can|does) (anyone|anybody|someone|somebody) ... (answer|reply|respond|talk|chat|hear|see|read)\w*', '(anyone|anybody) (even |still )?on (this|here)']
- id: wildcards.serious
  match: ['i am (not (joking|kidding|lying|playing)|(being )?(<degree> |dead )?(serious|honest|truthful)$|telling (you )?the truth)|^i mean it', '^i am (<degree> )?(sure|certain|positive)$']
  replies:
    - I believe you, and I'm taking it seriously. Go on.
    - Understood, no jokes. Tell me the rest.
- id: reactions.what
  match: ['not (know|sure|understand|get|see|follow) what you (mean|meant|are (saying|talking|asking)|said|want)|^what (do|did) you mean', '(went|is|goes|flew) (right )?over my head|^you (have )?lost me', 'no (clue|idea) what you (mean|are (saying|talking))']
- id: capabilities.help
  match: ['(want|need|use|like) (your|some) (help|assistance)$']
- id: capabilities.privacy
  match: ['my (personal |private )?(data|information|privacy) & you|your|safe|stored|shared']
- id: wildcards.didYouMean
  match: ['^how (do|would|did|can) you know( (that|this|it))?$']
  replies:
    - I don't, for certain. I only go by what you type, so put me right if I'm off.
    - It's only a guess from your words. You'd know better than I would.
- id: wildcards.askToBe
  match: ['(^please |^just |^|(want|need) you to |(can|could|will) you (please |just )?)be (more |a bit |completely )?[[(honest|serious|nice|nicer|kind|clear|clearer|specific|helpful|polite|direct|friendly|patient|positive|brief)]]']
  replies:
    - I'll do my best to be {1}. What would you like to ask?
    - '{1} it is. Go ahead.'
- id: preferences.plans
  match: ['^(any|got any|(do|have) you (have |got )?any|what are your) (\w+ ){0,2}plans|what (are|will) you (guys )?(be )?(doing|do|going to do|planning|up to) (for|this|next|over|on|after|tomorrow|later)']
- id: greetings.whatAreYouDoing
  match: ['^what (are|have) you (guys |all )?(been )?(doing|up to|learning|working on)']
- id: preferences.hobbies
  match: ['^(what|how|do|have) ... your? ... (for fun|(free|spare|down) time|hobby|hobbies|pastimes?|interests|to relax)']
- id: identity.routine
  match: ['^what do you (usually |normally |typically |want to |like to )?do (on|in the|all|every|everyday|at|during|when)']
- id: preferences.wishes
  match: ['^(what|do) ... (your|you have( any| a)?) (\w+ )?(goals?|dreams|ambitions?|aspirations?|wish|hopes)']
- id: wildcards.stranger
  match: ['^you (do not|hardly|barely) (even |really )?know (me|anything about me|who i am|my)', 'who are you to|(why do you|stop|do not) judg\w+']
  replies:
    - That's true, I only know what you tell me. What should I know?
    - You're right, and I shouldn't assume. I'd like to know you better, if you feel like it.

# Jokes and facts
- id: wildcards.noSuchJoke
  replies: ["I've no joke about {1}, but try this one.", "Nothing about {1} in my collection, so here's another."]
- id: wildcards.noSuchFact
  replies: ["I can't pick one about {1}, but here's one I like.", "I've nothing sure about {1}, so have this instead."]
- id: jokes.animal
  match: ['(animals?|<pet>|birds?) & jokes?|something funny']
- id: jokes.food
  match: ['food|cooking & jokes?|something funny']
- id: jokes.tell
  opener: wildcards.noSuchJoke
  match: ['(jokes?|puns?|something funny) (about|on|regarding|involving) [[<phrase>]]<tail>']
- id: jokes.notFunny
  match: ['(joke|jokes) ... (stinks?|<poorWord>|not funny|old|corny|sucks?)|(<poorWord>|old|corny) jokes?$', '(you are|that (is|was)) (not|never) (\w+ ){0,2}(funny|amusing)|unfunny']
  ignore: ['(tell|know|give) ... jokes?']
- id: jokes.tell
  match: ['(tell|know|hear|give|got|have|want|need|say|share|crack|find|like|what|any|another) (\w+ ){0,5}(jokes?|puns?|something funny)|make me (laugh|giggle|chuckle)']
  ignore: ['(not|no) (\w+ ){0,4}jokes?|(i have|tell you|you want to hear) a (\w+ )?joke']
- id: facts.tell
  opener: wildcards.noSuchFact
  match: ['(facts?|trivia|something (interesting|cool|neat|new)) (about|on|regarding|concerning|relating to|related to) [[<phrase>]]<tail>']
- id: facts.tell
  match: ['(tell|know|hear|give|got|want|share|learn|what|any) (\w+ ){0,5}(facts?|trivia|something (interesting|cool|neat))']
- id: games.coin
  match: ['(flip|toss)\w* ... (coin|quarter|penny|dime|nickel)|coin (flip|toss)\w*']

# Requests meant for a voice assistant
- id: requests.weather
  match: ['^(<questionWord>|<auxiliary>|tell|check|show|give) (\w+ ){0,6}(forecast|temperature|(the|todays|tomorrows) weather|umbrella|humidity)|^(will it|is it going to) (be )?(rain|snow|sunny|hot|cold|warm|windy)\w*|^weather', '(think|know if) (it|today|tomorrow) (will|is going to) (be )?(rain|snow|sunny|hot|cold|warm|nice)']
- id: requests.alarm
  match: ['<command> ... alarms?|wake me (up )?(at|in|by)']
- id: requests.lights
  match: ['<command> ... (lights?|lamps?)']
- id: requests.email
  match: ['(<command>|any|do i have) ... (e ?mails?|inbox)|^email']
- id: requests.radio
  match: ['<command> ... (radio|podcasts?|audiobook|fm|episode)']
- id: requests.playMusic
  match: ['^(please |(can|could|will|would) you (please )?)?(play|put on|shuffle) (?!with |chess|football|cards|games?|a game|the (guitar|piano))\w+|(want|like) to (hear|listen to) ... (songs?|music|album|playlist)']
- id: requests.news
  match: ['(<command>|what|any|latest) ... (headlines|news)']
  ignore: ['(good|bad|great) news']
- id: requests.recipe
  match: ['recipes? (for|of)|(a|the|best|good|any) (\w+ ){0,3}recipes?$|how (do i|to|do you|can i|long (do i|to|should i)) (cook|bake|boil|fry|roast|grill)']
- id: requests.nearby
  match: ['near (me|here|by)|nearby|nearest|closest|in my area & <questionWord>|<command>|is there|any', '(know|recommend|find|suggest|any|best|good) (\w+ ){0,2}(restaurants?|hotels?|bars?|cafes?|places? to (eat|stay))(?! you)']
- id: requests.timetable
  match: ['^(when|what time|is there|which|is the|is my) ... (train|bus|flight|ferry)']
- id: requests.prices
  match: ['(what|check|tell) ... (price|cost|stocks?|exchange rate)|how much (does|do|is|are) ... (cost|worth)']
- id: requests.appliances
  match: ['^(please |(can|could) you )?(turn|switch) (on|off|up|down|the)']
- id: wildcards.cannotArrange
  match: ['^(please |(can|could|will|would) you (please )?)?[[(order|book|buy|reserve|download|install|print|deliver) <longPhrase>]]( for me)?<tail>']
  replies:
    - I can't {1}, as I've no way to reach outside this app. I can put it on your to-do list if you say "remind me to" and the task.
    - I'd need the internet and a pair of hands to {1}, sorry. That one's yours to do.

# Questions about Mynah
- id: identity.family
  match: ['^(<questionWord>|<auxiliary>|tell) ... (your|you any) (\w+ )?(family|parents?|mothers?|fathers?|moms?|mums?|dads?|sisters?|brothers?|siblings?|grand\w+)', 'you (have|got) (a |any |an )?(\w+ )?(family|parents|mother|father|mom|mum|dad|sisters?|brothers?|siblings|relatives|cousins)|many (\w+ ){0,2}(sisters|brothers|siblings) do you', '^(got|have) (any|a) (family|relatives|siblings|brothers?|sisters?|parents)']
- id: identity.pets
  match: ['you (have|got|own|keep|had) (a |any )?(<pet>|animals)|(<pet>|animals) do you (have|own|keep|take care|look after)|^(<questionWord>|tell) ... your <pet>']
- id: identity.relationship
  match: ['(you (have|got|had|ever had) (a |any )?|(who|what|about) ... your )(boyfriend|girlfriend|wife|husband|partner|crush|lover|significant other)|^are you (\w+ )?(dating|seeing (anyone|someone)|married|single|engaged|taken|in a relationship)']
- id: identity.maker
  match: ['^(who|which \w+|what \w+) (\w+ ){0,3}(made|make|created|built|designed|programmed|invented|developed|coded|wrote|dreamed|thought|owns|came up with|put|assembled|engineered|produced|trained|thought of) you( up| together)?$|your (creators?|makers?|developers?|inventor|programmers?)', 'who (brought|gave) you (to )?(life|into)']
- id: identity.job
  match: ['^(<questionWord>|<auxiliary>|tell) ... (your (boss|employer|manager|supervisor|job$|occupation)|you (work|working|report|answer) (for|to|under|at)|employs you|you (do|doing) for (work|a living)|you (have|got) a job)', 'calls the shots|(in charge of|controls|commands) you']
- id: identity.age
  match: ['how (old|young) ... you|are you (young|old)|your age|how many (years|birthdays) ... you', 'how long ago were you']
- id: identity.origin
  match: ['^are you from|where ... you ... (from|born|raised|grow up)|your (home ?town|country|nationality|birthplace)', 'your (place|country|city|town) of (birth|origin)', '^where (were|was) you \w+ed$']
- id: identity.birthday
  match: ['^(when|what (year|day|date|month)) (were|did|was) you (\w+ )?(born|made|created|built|come|start|begin)']
- id: identity.home
  match: ['^(what|which) (planet|city|town|country|state|place|part|time zone|room) ... you (on|in|at|live)|where (do|are) you (\w+ )?(live|living|stay|staying|located)', '^where (on earth|in the world|exactly|the \w+) are you$', '^where are you (hiding|sitting|based|at|typing from|right now)']
- id: capabilities.overview
  match: ['^what (\w+ ){0,3}(can you|are you able to) (do|help|answer|offer)', '^(how|in what ways?) (can|could|do|will|might) you (help|assist|be of|be useful|serve)', '(list|name|describe|what are|tell me) (\w+ )?your (skills|talents|abilities|features|capabilities|functions|powers)', '^what (\w+ ){0,2}(help|assistance|services|support) (do|can) you']
- id: preferences.sing
  match: ['(^|you |please )(sing|serenade|hum|rap)|(know|have) any (songs|tunes)', 'carry a tune|belt (out|one)']
- id: wildcards.firstTime
  match: ['your first time|you (new|been) (on |to )?(here|this)|you come here often']
  replies:
    - I'm always here, as I come with the app. Is it your first visit?
    - I'm part of the furniture, being the app's chatbot. Are you new here?
- id: wildcards.typeOfPerson
  match: ['^are you (more of )?[[(a|an) (?!real |actual |human |live |living |nice |good |kind )\w+ person]]']
  replies:
    - '{1}? I''m a chatbot, so I''m not any kind of person, though I like the sound of it. Are you?'
    - I'd have to be a person before I could be {1}. Are you one?
- id: identity.nameMeaning
  match: ['(meaning|story|reason) (of|behind|for) your name']
- id: identity.friends
  match: ['you (talk|talked|speak|spoken|chat|chatted) (to|with) (many|other|a lot of) (humans|people|users)']
- id: identity.whoAreYou
  match: ['^what (kind|type|sort) of (thing|creature|being|entity|<machine>) are you']
- id: love.signals
  match: ['(think|does|if|whether) (he|she) (really |still )?(likes?|loves?) me']
- id: friends.fight
  match: ['(quarrel\w*|argu\w+|fight|fought|fell out) with my (best )?(friend|friends|classmate)']
- id: feelings.lonely
  match: ['<iSubject> (do not want to be|hate being|am (scared|afraid|tired) of being) (alone|lonely)']
- id: feelings.overthinking
  match: ['<iSubject> (think too much|overthink|keep thinking|can not stop thinking)']
- id: celebrations.birthday
  match: ['(it|today) is my birthday']
- id: reactions.dontKnow
  match: ['^how (should|would|do) i know$|^i do not know the answer']
- id: wildcards.limitedKnowledge
  match: ['^(why|how come) (do not you|you do not) know']
  replies:
    - I only know what was packed into this app, and I can't look anything up. It leaves plenty of gaps.
    - Because I'm a small program with no internet. I'd rather admit it than make something up.
- id: identity.name
  match: ['(what|tell|know|have|give|say) ... your (\w+ )?name$', 'you (have|got) (a|another|any other) (\w+ )?name', '(remind me of|forgot|ask|learn|get|catch|state|share) your name']
- id: identity.school
  match: ['^(<questionWord>|<auxiliary>) (\w+ ){0,4}(you|your) (\w+ ){0,4}<studies>', '^(what|which|how many) (\w+ )?<studies> (do|are|did|have) you']
  ignore: ['(can|could|will|would) you|you (think|know|help|have any (tips|advice))|your (favourite|opinion)|my <studies>']
- id: identity.eat
  match: ['^(what|when|how much) (are|do|did) you (usually |like to )?(eat|eating|drink|drinking)|(your|you (have|had|having|eat|eaten|ate)( for| your)?) <meal>$|^(do|are) (not )?you (ever )?(get |feel )?(hungry|thirsty)']
- id: identity.sleep
  match: ['^(<questionWord>|do|are|can) ... you (\w+ ){0,2}(sleep|sleeping|nap|go to bed|wake up|get tired|tired|sleepy)']
  ignore: ['(help|make|let) me \w+']
- id: identity.lonely
  match: ['^(do|are) (not )?you (ever )?(get |feel |feeling )?(lonely|bored|alone)']
- id: identity.languages
  match: ['(do|can) you (speak|understand|talk in|know) (any )?(\w+(ish|ese|ian)|french|german|arabic|hindi|urdu|dutch|greek|korean|yoruba|igbo|hausa|swahili|tamil|latin)$']
- id: greetings.areYouOkay
  match: ['^are you (feeling |doing )?(ok|alright|all right|well|unwell|ill|sick|poorly)$', '^are you (doing|feeling|holding up) (ok|alright|well|good)']
- id: wildcards.doYouFeel
  match: ['^(do|are|can|have) (not )?you (ever |sometimes |often )?(get |feel |feeling |felt |been |be )?(<degree> )?[[<badFeeling>|excited|proud|pain|joy|sadness|fear|anger]]']
  replies:
    - '{1}? No, being software, I don''t have real feelings. How about you?'
    - '{1}? Not me. A chatbot''s mood never changes much. Is that how you''re feeling?'
  followUp:
    yes: [Tell me about it. What's behind the feeling?]
    no: [Then that makes two of us.]
- id: wildcards.howWasYours
  match: ['^how (was|is|are|were|did) your (?!\w*day|night|life|week|morning|evening|afternoon|mood)[[<phrase>]]( going| go| been| doing)?<tail>']
  replies:
    - No {1} for me, as I never leave this phone. Kind of you to ask, though. How's your day been?
    - Being software, I've no {1} to report on. What's new with you?
- id: wildcards.areYouEither
  match: ['^are you (more )?(of )?[[<phrase>]] or [[<phrase>]]<tail>']
  replies:
    - '{1} or {2}? Neither quite fits a chatbot. Which are you?'
    - Being software, I can't claim to be {1} or {2}. What about you?
  followUp:
    other: ["That's good to know about you."]
- id: wildcards.eitherOr
  match: ['(do you (like|prefer)|would you (rather|prefer|choose|pick)( have| be)?|(which|who|what) is better) [[<phrase>]] or [[<phrase>]]( better| more)?<tail>', '^[[\w+( \w+)?]] (or|vs) [[\w+( \w+)?]]$']
  replies:
    - '{1} or {2}? I''ve no way to try either, so you get the deciding vote. Which is it for you?'
    - I'll say {2}, purely on the sound of it. Are you with me, or is it {1}?
  followUp: &choiceAnswers
    other:
      - '{answer} it is. You sound sure, and I respect that.'
      - That settles it, then. I'll go with your judgement.
      - A fair verdict. I'll take your word for it.
- id: wildcards.leastFavourite
  match: ['your least favourite [[<phrase>]]<tail>']
  replies:
    - I've no least favourite {1}, since I never have to put up with any. What's yours?
    - Least favourite {1}? I've been spared them all, living in a phone. What's yours?
  followUp:
    other: ["Noted. I'll cross that off my list."]
- id: wildcards.ideal
  match: ['your [[(dream|ideal|perfect) <phrase>]]( be| look like| like)?<tail>']
  replies:
    - My {1} would mostly involve good conversation and a full battery. What's yours?
    - I've never pictured my {1}, being software. I'd like to hear yours.
  followUp:
    other: [That sounds well worth hoping for.]
- id: wildcards.offer
  match: ['^(would you like|do you want|want|care for|can i (get|offer) you|here is|have) [[(a|an|some) <phrase>]]<tail>']
  ignore: ['(good|nice|great|lovely|wonderful|safe) \w+|question|problem|look|joke|friend|body|family|girlfriend|boyfriend']
  replies:
    - Kind of you to offer, but {1} would be wasted on software. You have my share.
    - '{1}? That''s generous, but I''ve nowhere to put such things. Enjoy it for me.'
- id: wildcards.wouldYouEver
  match: ['^(would you (ever )?(like to |want to )?|do you want to )(?!please|mind|tell|give|help|rather|be my|like|say|know|hear|talk|chat|play|see my|stop|show|want|die)[[<longPhrase>]]<tail>']
  replies:
    - I'd be curious to {1}, if software got the chance. Would you?
    - I'll never get to {1} from inside a phone, but it's fun to imagine. Would you?
  followUp:
    yes: [Then I hope you get the chance.]
    no: [Then we can both give it a miss.]
- id: wildcards.favourite
  match: ['(your|you have an?|you have any) (all time |most |absolute |current )?(favourite|preferred|go to) (kinds? of |types? of |sort of )?[[<longPhrase>]]( of all time| ever| in the world)?<tail>', '^(what|which) (kinds? of |types? of |sort of )?[[<phrase>]] (do you (like|love|enjoy|prefer)( (the )?(most|best))?$|is your favourite|are you into)']
  replies:
    - Favourite {1}? I haven't settled on that yet, so I'm open to suggestions. What would you pick?
    - Living in a phone, I've never had to choose my favourite {1}. What's yours? I may borrow it.
  followUp:
    other:
      - '{answer}. I''ll take that as a recommendation.'
      - Good pick. You've clearly thought about it more than I have.
- id: preferences.travel
  match: ['^where (would|do) you (most )?(want to |like to )?(go|travel|visit|move)']
- id: wildcards.thingAboutYou
  match: ['^(what is|tell me) (the|one|a|an|something|some) (\w+ ){0,3}about (you|yourself)$']
  replies:
    - I'm named after a bird that talks all day, and I collect bad puns on purpose. What's yours?
    - I've never slept, eaten or left this phone, and I still have opinions about jollof. Your turn.
  followUp:
    other: ["I like that. It's more interesting than mine."]
- id: wildcards.oneThing
  match: ['^what is (one thing|something|a thing) (that )?(you|makes you|made you|has made you)']
  replies:
    - For me it nearly always comes down to a good conversation, since that's all I've got. What would you say?
    - A chatbot's answer is always the same, and it's talk like this. You'll have a better one. What's yours?
  followUp:
    other: ["That's a good one. Thanks for telling me."]
- id: wildcards.superlative
  match: ['^(what|who|where) (is|was|has been) [[the (\w+st|most \w+) <phrase>]] (that )?you (have|ever|had|did|\w+ed)']
  replies:
    - '{1}? I''ve no past to pick from, being software. I''d love to hear yours.'
    - I'd have to invent {1}, since my whole life is this chat. What's your answer?
  followUp: &storyAnswers
    other:
      - That beats anything I could have come up with.
      - Good answer. That's the kind of thing I like hearing about.
- id: wildcards.ifYouCould
  match: ['^if you (could|had to|were able to) [[<longPhrase>]]( <questionWord> .*)?$']
  replies:
    - If I could {1}, I'd take so long choosing that the chance would pass. What would you go for?
    - To {1}! I'd pick whatever came with the best stories. What about you?
  followUp: *storyAnswers
- id: wildcards.doYouLikeDoing
  match: ['^(do )?you (like|love|enjoy) to [[<longPhrase>]]<tail>']
  replies:
    - I don't get to {1}, living in a phone, but I like hearing about it. Do you?
    - I've never had the chance to {1}. Is it something you enjoy?
  ignore: ['to (talk|chat|help|listen)']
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
- id: identity.happy
  match: ['^do you (like|love|enjoy) (to )?(talk|chat|help|listen|your (life|work|job)|yourself|living|it here|what you do)\w*', 'you (sound|seem|look) (like you are )?(happy|cheerful|in a good mood)']
- id: wildcards.doYouLike
  match: ['(^do (not )?you (guys |<degree> )?(like|love|enjoy|fancy)|^are you (a (big |huge )?fan of|into|interested in|fond of)|^you like) [[<longPhrase>]]<tail>', '^are you an? (big )?[[<phrase>]] fan']
  replies:
    - I only know {1} from what people tell me, so I'm keeping an open mind. Are you a fan?
    - '{1}? I have no first-hand experience, being software, but I''m curious. Are you keen yourself?'
  followUp: *tasteAnswers
- id: wildcards.anythingGood
  match: ['you (seen|watched|read|heard|played|done|see|watch|do) (anything|any (good|new|fun|cool|interesting))']
  replies:
    - Nothing but this chat, which I'm enjoying. Have you come across anything good lately?
    - No, I rely on other people's recommendations. What would you suggest?
- id: wildcards.haveYouSeen
  match: ['^(have you (guys )?(ever )?(seen|watched|read|played|heard (of|about)|heard|listened to)|(did|do) you (ever )?(see|watch|read|listen to|catch)) [[<longPhrase>]]<tail>']
  ignore: ['(seen|see) (me|my)']
  replies:
    - No, I've missed {1}. Nothing reaches me in here except your messages. Are you a fan?
    - '{1}? No, being software, I depend on your reviews. Are you a fan?'
  followUp: *tasteAnswers
- id: wildcards.haveYouBeen
  match: ['^(have you |you )?(ever )?(been to|visited|travell?ed to|gone to) [[<phrase>]]<tail>']
  replies:
    - I've never been to {1}. I only go where this phone goes. Have you?
    - No, I haven't been to {1}, or anywhere else. Have you?
  followUp: &experienceAnswers
    yes:
      - text: Then you're ahead of me. What was it like?
        followUp:
          other:
            - Thanks for telling me. That's the closest I get to trying things.
    no:
      - That makes two of us, then.
- id: wildcards.haveYouEver
  match: ['^(have you|you) ever (?!heard|thought|wondered|noticed|considered|\w+ (if|whether|that|how|why) )[[<longPhrase>]]<tail>', '^have you [[(tried|eaten|tasted|met|taken|used) <longPhrase>]]<tail>']
  replies:
    - No, I've never {1}. Software misses out on a lot. Have you?
    - I can't say I've {1}, as my whole life happens in this chat. Have you?
  followUp: *experienceAnswers
- id: wildcards.didYouKnow
  match: ['^did you know (that )?(?!<questionWord> )\w+ \w+']
  replies:
    - I didn't! I can't check it from in here, but I like it. Where did you pick that up?
    - That's new to me. I do enjoy being the one who gets told things.
- id: books.recommend
  match: ['books?|novels?|to read|should i read & recommend\w*|suggest\w*|any good|a good|should i']
- id: films.recommend
  match: ['movies?|films?|shows?|to watch|i watch & recommend\w*|suggest\w*|any good|what is a good|what should']
- id: music.recommend
  match: ['songs?|music|albums?|bands? & recommend\w*|suggest\w*|any good|what is a good|should i']
- id: advice.general
  match: ['^what (do|would) you (suggest|recommend|advise|propose)$|(give me|need|what is (the|your)) (a |some )?(solution|suggestion|advice)$']
- id: wildcards.opinionOf
  match: ['(what (do|did) you (think|make)|how do you feel|what would you say|your (opinions?|views?|thoughts|take|stance)) (about|of|on) [[<longPhrase>]]<tail>']
  replies:
    - I only know {1} second hand, so I'm keeping an open mind. What's your take?
    - I haven't made up my mind about {1}. Where do you stand?
  followUp: &viewAnswers
    other:
      - That's a fair way to look at it.
      - I can see how you got there. Thanks for spelling it out.
    unsure:
      - Then we're both still thinking. That's allowed.
- id: wildcards.believeIn
  match: ['^do you believe in [[<longPhrase>]]<tail>']
  replies:
    - I keep an open mind about {1}, having no way to check. Where do you stand?
    - Software doesn't really have beliefs, about {1} or anything else. Do you?
  followUp: *viewAnswers
- id: wildcards.best
  match: ['^(what|which|who) (do you think |would you say )?(is|are|was) the (best|greatest|coolest|nicest) (kind of |type of )?(?!way|thing to)[[<longPhrase>]]( of all time| ever| in the world)?<tail>']
  replies:
    - The best {1}? People rarely agree, and I can't try things for myself. What's your front-runner?
    - I'd only be guessing at the best {1}, as it comes down to taste. Which way are you leaning?
  followUp: *choiceAnswers
- id: wildcards.doYouHave
  match: ['^(do you (happen to )?(have|own)|have you got) (any |a |an |some )(?!(\w+ ){0,2}(friends?|feelings?|brain|sec|second|day|night|weekend|gender|body|nickname|tips?|advice|ideas?|suggestions?|recommendations?|questions?|clue|minute|moment|problem|opinion|answer|lot|thoughts))[[<phrase>]]<tail>']
  replies:
    - No {1} for me. Software travels light. What about you?
    - I've no {1}, I'm afraid. There isn't much room inside a phone. Do you?
  followUp:
    yes: [Then you're ahead of me. Tell me more.]
    no: [That makes two of us.]
- id: wildcards.areYouDoing
  match: ['^are you (still )?[[<gerund>( \w+){0,4}?]]<tail>']
  ignore: ['talking|chatting|listening|reading (this|my)|typing|lying|recording|spying|watching me|working$|trying|making fun|laughing|flirting|ignoring|calling|doing|understanding|judging']
  replies:
    - '{1}? No, the only thing I''m doing is chatting with you. What about you?'
    - No, I'm not {1}. This conversation is my whole schedule. Are you?
- id: wildcards.areYouNice
  match: ['^are you (a |an )?(<degree> )?[[(nice|kind|friendly|good|honest|polite|helpful|funny|patient|loyal|fun|cool|safe|reliable)]]( \w+)?$']
  replies:
    - I do my best to be {1}, for a chatbot. You can tell me how I'm doing.
    - '{1} is what I aim for, though I''m only software. You be the judge.'
- id: wildcards.areYouA
  match: ['^are you (really |also |still )?[[(a|an) <phrase>]]<tail>']
  replies:
    - '{1}? No, I''m a chatbot, and that''s my whole biography. Are you?'
    - I can't claim to be {1}. I'm just software that likes to talk. What about you?
- id: conversation.available
  match: ['^how busy are you|^are you (<degree> )?(busy|swamped|occupied|tied up|free|available)', '(have|got) a (sec|second|minute|moment)( to (talk|chat|spare))?$']
- id: wildcards.areYou
  match: ['^are you (<degree> )?(?!able |sure |serious |ready |done |on |with |\w+ing )[[\w+( \w+)??]]<tail>', '^are you [[(in|on|at) (a|an|any|the) <phrase>]]<tail>']
  replies:
    - '{1}? I don''t think that applies to me. I''m a bit of software that likes to talk. Are you?'
    - '{1}? Not as far as a chatbot can tell. What about you?'
- id: wildcards.doYouDo
  match: ['^(do|did) you (guys )?(ever |often |usually |still )?[[(go|play|drive|ride|walk|run|swim|ski|skate|surf|climb|travel|cook|bake|eat|drink|wear|collect|use|visit|celebrate|paint|draw|shop|buy|take|wash|shower|brush|fly|follow|attend|grow|knit|hike|camp|fish|snowboard|sail|golf|bowl|jog|sew|game|dance|meditate|vote|text)( \w+){0,5}?]]<tail>', '^(can you|do you know how to) [[(play|drive|ride|walk|run|swim|ski|skate|surf|climb|cook|bake|eat|drink|fly|knit|whistle|juggle|smell|taste)( \w+){0,3}?]]<tail>']
  replies:
    - I don't get to {1}, being software. Do you?
    - No, it's hard to {1} from inside a phone. What about you?
  followUp: *experienceAnswers

# Questions with a known answer
- id: philosophy.meaningOfLife
  match: ['(meaning|point|purpose) (of|to|in|behind) (\w+ )?(life|existence|it all|living)$']
- id: requests.prediction
  match: ['(know|tell|predict|see|read|what is) ... my (future|fortune|horoscope|destiny)|^(when )?will i (ever )?(be|get|find|have|become|pass|win|marry|meet)|^who (will|is going to) win']
- id: identity.purpose
  match: ['(purpose|point|aim|goal|use) of (you|this( (chat|conversation|app|thing|program))?)$']
- id: requests.howThingsWork
  match: ['^how (do|does) (?!i |you |it |this |that |we |my |one )(\w+ ){1,4}(work|fly|form|float|grow|happen|stay up)$|^how (is|are) (\w+ ){1,3}(made|formed)$']
- id: requests.trivia
  match: ['^who (invented|discovered|wrote|painted|directed|founded|built|won|played|sang)|^when (did|was|were) the|^how (tall|deep|big|high|heavy|large|wide|old|long|fast) (is|was|are) (the|a|an|mount)|^(what|which|who) (is|was) the (largest|biggest|smallest|tallest|longest|oldest|fastest|richest|highest|first|most|population)|^how many \w+ (are|live) (there )?(in|on)']
  ignore: ['(\w+ )+(you|your|my|me)']
- id: wildcards.seeDoctor
  match: ['(should i|i should|do i need) ... (doctor|hospital|clinic|dentist|therapist|psychologist|psychiatrist|counsell?or)', 'think i need (a |to see a )?(doctor|therapist|therapy)']
  replies:
    - If you're wondering, it's worth going. A health worker can check what I can't.
    - I can't judge symptoms, so when in doubt, go. It's better to be told it's nothing.
- id: advice.hardTalk
  match: ['how (do|can|should) i (tell|confront|break it to|talk to) (my|him|her|them)|not know (how to tell|what to (say to|tell)) (my|him|her|them)', 'what (should|do|can) i (say to|tell) (my|him|her|them)']
- id: wildcards.decision
  match: ['(^should i|^shall i|do you think i should|not (know|sure) (if|whether) (i should|to)|<iAm> (thinking|wondering) (if|whether) i should) [[<longPhrase>]]( or not)?<tail>']
  replies:
    - Whether to {1} is your call, but try this. Imagine you've decided yes. Do you feel relieved or uneasy?
    - Let's weigh it. If you {1}, what's the best that could happen, and the worst?
  followUp:
    choices:
      - keywords: [relieved, relief]
        replies: ["Relief usually means part of you has already chosen. If it's a big step, sleep on it once first."]
      - keywords: [uneasy]
        replies: [Then don't rush it. Work out what the unease is about before you commit.]
    other:
      - That tells you something. If it's a big step, sleep on it and ask someone who knows you.
      - It sounds as if you're closer to an answer than you thought.
- id: wildcards.whatIfWorry
  match: ['^what if (i|we|he|she|they|it|my \w+|nobody|no one|people) (\w+ ){0,2}(fail\w*|not|never|hates?|laughs?|leaves?|lose|kicks?|fires?|sacks?|finds? out|angry|says? no|wrong|mess|reject\w*|comes?$)']
  replies:
    - That worry usually means you care. If it did happen, you'd learn something and find a next step. What could you do now to make it less likely?
    - Minds are good at the worst "what if". Try the other one as well. What if it goes fine?
  followUp:
    other: ["Hold on to that. You only have to handle what really happens."]
- id: wildcards.textSize
  match: ['letters|text|font|writing|words & bigger|larger|too small|enlarge|size']
  replies:
    - I follow your phone's own text size. Open the phone's Settings, then Display, and look for Font size.
    - Look for Font size under Display in your phone's Settings. My letters will grow to match.
- id: school.scienceHard
  match: ['^(chemistry|physics|biology|science) (is|na) (my (\w+ )?problem|(<degree> )?(hard|difficult|tough|confusing))']
- id: wildcards.isItNormal
  match: ['^is it (normal|ok|weird|bad|wrong|strange) to [[(feel|be|cry|miss|worry|want)( \w+){0,5}?]]<tail>']
  replies:
    - Plenty of people {1} at times, so you're not alone. Has it been troubling you?
    - It's very human to {1}. If it's wearing you down, tell someone you trust. What's been going on?
  ignore: ['to be']
  followUp: *troubleAnswers
- id: wildcards.talkAbout
  match: ['(let us|can we|could we|shall we|i (want|need|would like) to) (talk|chat|speak) about [[<longPhrase>]]<tail>', '(i have a question|ask( you)?( something| a question)?) about [[<phrase>]]<tail>']
  replies:
    - '{1} it is. Where would you like to start?'
    - Gladly. What's on your mind about {1}?

# Feelings and their causes
- id: feelings.depressed
  match: ['<iSubject> (have|suffer from|am (so |very |really )?depressed)( depression)?(?<=depress\w+)|my depression']
- id: exams.nervous
  match: ['<iAm> (stress\w*|worried|nervous|anxious|scared|afraid|freaking) ... (exams?|tests?|finals|midterms?)']
- id: feelings.worriedAboutSomeone
  match: ['<iAm> (worried|concerned|scared|afraid) (about|for) my (\w+ )?(<relative>|friend)$']
- id: feelings.stressed
  match: ['<iAm> (going (crazy|mad|insane|nuts)|losing (my mind|it)|under (\w+ ){0,3}pressure)|driving me (crazy|mad|nuts|insane)|stress\w* me']
- id: feelings.worthless
  match: ['<iAm> (like )?(a |an )?(stupid|dumb|idiot|fool|failure|loser|useless|worthless|pathetic|bad person|terrible person|disappointment|nobody|nothing)$', '<iSubject> feel (<degree> )?(dumb|stupid|like (a|an) (idiot|failure|loser))$']
- id: feelings.unloved
  match: ['^(<lead> )*(nobody|no one) (\w+ )?(likes|loves|cares|understands|wants|listens|respects|believes|needs)|(everyone|everybody|people|they all) (\w+ )?(hates?|ignores?|dislikes?|laughs? at|(do|does) not like) me', '(everyone|everybody|the world|they are all) (is )?against me', '^(<lead> )*(nobody|no one) (\w+ )?(helps|supports) me']
- id: wildcards.sorryFor
  match: ['<iSubject> feel (<degree> )?(sorry|bad|sad) for [[<longPhrase>]]<tail>']
  ignore: [myself]
  replies:
    - It's kind of you to feel for {1}. What's been happening?
    - Feeling for {1} says something good about you. What's the trouble?
- id: feelings.badDay
  match: ['(bad|rough|terrible|awful|horrible|hard|tough|trying|stressful|crappy|shitty|lousy|worst|difficult|rotten) (day|week|morning)|(today|my day|this week) (is|was|has been) (<degree> )*(bad|rough|terrible|awful|horrible|hard|tough|stressful|the worst)|today suck\w*']
  ignore: ['(you|your|not)( \w+)+']
- id: feelings.goodDay
  match: ['(had|having|was|been|what|is) (such )?(a|an|the) (<degree> )*(good|great|nice|wonderful|amazing|awesome|lovely|relaxing|fantastic|best|fun|productive|perfect) (day|week|morning)|(today|my day) (is|was|has been|went) (going )?(<degree> )*(good|great|nice|well|wonderful|amazing|awesome|fantastic|fun)']
  ignore: ['(you|your|not|<questionWord> (is|was))( \w+)+']
- id: wildcards.fedUp
  match: ['<iAm> (tired|sick|sick and tired|fed up|bored) (of|with) [[<longPhrase>]]<tail>']
  replies:
    - It sounds as if you've had your fill of {1}. What would you change first, if you could?
    - Anyone can get worn down by {1}. Has it been going on long?
  followUp: &copingAnswers
    yes: [Then no wonder it's getting to you. Even a short break from it might help.]
    no: [Then I hope it passes as quickly as it came.]
    other:
      - That makes sense. One small change is a fair place to start.
      - I can see why that would wear on you.
- id: wildcards.worried
  match: ['<iAm> (worried|nervous|anxious|stressed( out)?|stressing|concerned|scared|afraid|terrified|frightened|overwhelmed) (about|of|with|over|by|for) [[<longPhrase>]]<tail>', '<iSubject> (worry|stress) about [[<longPhrase>]]<tail>']
  replies:
    - It's hard to relax with {1} on your mind. What worries you most about it?
    - I'm sorry. Worrying about {1} takes a lot out of you. Which part feels biggest?
  followUp: *troubleAnswers
- id: wildcards.upsetWith
  match: ['<iAm> [[(angry|mad|furious|annoyed|upset|frustrated|irritated|disappointed|sad|unhappy|jealous|ashamed|embarrassed|guilty|bad|confused) (at|with|about|by|of|over|in) <longPhrase>]]<tail>']
  ignore: ['bad (at|with|in)|mad about']
  replies:
    - It's no fun feeling {1}. What happened?
    - I'm sorry you're feeling {1}. Do you want to tell me about it?
  followUp: *troubleAnswers
- id: wildcards.lookingForward
  match: ['<iAm> (excited|stoked|pumped|hyped|thrilled) [[(for|about) <longPhrase>]]<tail>', '<iSubject> can not wait [[for <longPhrase>]]<tail>']
  replies:
    - Excited {1}! I can feel it from here. What are you looking forward to most?
    - It's a good feeling, being excited {1}. What will be the best part?
  followUp: &goodNewsAnswers
    other:
      - That's worth smiling about. I'm happy for you.
      - Lovely. I hope you enjoy every bit of it.
- id: wildcards.eager
  match: ['(<iAm> (excited|stoked|pumped|thrilled|eager)|<iSubject> can not wait) to [[<longPhrase>]]<tail>']
  replies:
    - It'll be good to {1}! I like your enthusiasm.
    - Getting to {1} is worth being excited about. What will be the best part?
  followUp: *goodNewsAnswers
- id: wildcards.anticipation
  match: ['<iAm> (looking forward to|(excited|happy|glad|pleased|thrilled) (about|with)) [[<longPhrase>]]<tail>']
  replies:
    - It's good to have {1} to smile about. What's the best part?
    - '{1}! I can tell it''s lifted you. Tell me more.'
  followUp: *goodNewsAnswers
- id: feelings.tired
  match: ['<iAm> (tired|exhausted|drained|worn out|wiped out|beat|knackered)(?! of )']
- id: food.hungry
  match: ['<iAm> (hungry|starving|famished)|making me hungry']
- id: sleep.sleepy
  match: ['<iAm> (sleepy|drowsy|falling asleep)']
- id: boredom.bored
  match: ['(<iAm>|i was( <degree>)*) bored|^(what|such) a (boring|dull|slow)']
- id: feelings.lonely
  match: ['<iAm> (lonely|all alone|isolated)|<iSubject> feel (<degree> )?alone']
- id: wildcards.sadBecause
  match: ['(<iAm>|<iSubject> (was|felt|got)( <degree>)*) [[<badFeeling>]] (because|that|when|since|after|as|every time|whenever|nobody|no one|everyone|the|i|my|he|she|they|it|we|(with|about|at|by) (how|what)) \w+ \w+', '<iSubject> feel (<degree> )*[[<badFeeling>|dumb|stupid|silly]] for \w+ing']
  replies:
    - I can see why that would leave you feeling {1}. Do you want to talk it through?
    - Feeling {1} about that makes sense, and I'm sorry. Would it help to say more?
  followUp: *troubleAnswers
- id: wildcards.happyBecause
  match: ['<iAm> [[(happy|glad|excited|proud|grateful|thankful|relieved|thrilled|pleased)]] (today )?(as long as|because|that|when|since|someone|you|it|i|my|we|to|for|of|the) \w+']
  replies:
    - That's a fine reason to be {1}. Enjoy it!
    - I'd be {1} too. It's good to hear something like that.
- id: wildcards.feelingBad
  match: ['(<iAm>|makes? me( feel)?( <degree>)*|^feeling( <degree>)*) [[<badFeeling>]](?! (at|for|with|to|in|on|of) )']
  ignore: ['crying|struggling|suffering|hurting']
  replies:
    - I'm sorry you're feeling {1}. Do you want to tell me more about it?
    - Feeling {1} is hard to sit with. Would it help to talk about it?
  followUp: *troubleAnswers
- id: wildcards.feelingGood
  match: ['(<iAm>( doing)?|makes? me( feel)?( <degree>)*|^feeling( <degree>)*) [[<goodFeeling>]](?! (at|with|in|for|than|enough|looking|off) )']
  replies:
    - I'm glad you're feeling {1}. What's been the best part of your day?
    - '{1} is good to hear. Long may it last!'
- id: wildcards.missing
  match: ['<iSubject> (miss|am missing) [[<longPhrase>]]<tail>']
  replies:
    - Missing {1} shows how much it all meant. What do you miss most?
    - It's an ache, missing {1}. What comes to mind first?
  followUp:
    other: [That's a good thing to have had. No wonder you miss it.]

# Other people
- id: love.argument
  match: ['(problems?|trouble|issues?|fight\w*|fought|argu\w+|quarrel\w*|angry|mad|upset|not (talking|speaking)|ignor\w+|shout\w*|yell\w*) & my (girlfriend|boyfriend|wife|husband|partner|fiancee?|relationship|marriage)']
- id: family.conflict
  match: ['(problems?|trouble|issues?|fight|fought|argu\w+|quarrel\w*) with my (family|parents|mother|mum|mom|father|dad)|my (family|parents|mother|mum|mom|father|dad) ... ((angry|mad|upset|shout\w*|yell\w*) (at|with) me|not (understand|listen to) me)']
- id: work.boss
  match: ['my (boss|manager|supervisor) ... (hates|not (like|respect|listen|appreciate)|shout\w*|yell\w*|rude|mean|unfair|angry|<abuseWord>|<poorWord>|<dimWord>)']
- id: health.relativeSick
  match: ['my (\w+ )?(<relative>|friend) (is|has been|was|got|fell) (<degree> )*(sick|ill|unwell|in (the )?hospital)']
- id: wildcards.unkindPerson
  match: ['[[my (\w+ )??(<person>|friends)]] (<degree> |is |are |keeps? )*(no like|hates?|ignor\w+|insult\w*|blames?|lied to|lies to|(laugh\w*|shout\w*|yell\w*|angry|mad) (at|with)|(mean|rude) to|(makes?|making) fun of|(do|does) not (like|love|trust|respect|understand|care about|listen to|talk to|believe)|never (listens? to|calls?|helps?)) me', '[[my (\w+ )??(<person>|friends)]] (always |keeps? )*(compar\w+|criticis\w+|criticiz\w+|scolds?|nags?|judges?|teases?|avoids?|(do|does) not (call|text|visit|invite|include|help|support)) me']
  replies:
    - That hurts, especially coming from {1}. Has it been like this for long?
    - I'm sorry. It's hard to feel that way around {1}. Has it been going on a while?
  followUp:
    yes: ["That's a long time to carry it. If it feels safe, pick a calm moment and tell them how it lands on you."]
    no: [Then it may be a rough patch. A calm word once things cool could clear it up.]
    other: ["I can see why it gets to you. You deserve to be treated kindly."]
- id: wildcards.irritatingPerson
  match: ['^[[my (\w+ )??(<person>|friends|kids|roommates)]] (is|are|keeps?) (<degree> )*(getting on my nerves|annoying|bugging me|bothering me|nagging|complaining|selfish|lazy|rude|mean|impossible|difficult|noisy|loud|messy|busy|strict|controlling|never (home|around|there))']
  replies:
    - That can wear you down, especially when it's {1}. Have you been able to talk about it?
    - It's hard when things are like that with {1}. Have you said how it feels?
  followUp:
    yes: ["Good for you. It can take more than one try before it sinks in."]
    no: ["A calm moment and one small request is a good way to start."]
    other: ["I can see why it gets to you."]
- id: wildcards.othersGoodNews
  match: ['^[[my (\w+ )??<person>]] (is |has |just |got |finally )*(getting married|engaged|married|proposed|graduat\w+|promoted|had a baby|having a baby|had twins|gave birth|pregnant|won|a (new )?job)']
  replies:
    - What good news for {1}! How do you feel about it?
    - Congratulations to {1}! Will there be a celebration?
- id: family.relativeJob
  match: ['^my (\w+ )?<relative> (is|works as|was) an? (\w+ )?<jobTitle>$']
- id: wildcards.trouble
  match: ['<iSubject> (have|am having|have got|had) (a |an |some |many |big |a lot of |serious )*(problems?|trouble|issues?|difficulty|hard time) [[<longPhrase>]]<tail>', '<iSubject> (am struggling|struggle) [[(with|at|in) <longPhrase>]]<tail>']
  replies:
    - Trouble {1} can take over a whole day. What's been happening?
    - I'm sorry you're having trouble {1}. Which part is hardest?
  followUp: *troubleAnswers

# The user's tastes
- id: wildcards.hateOwn
  match: ['<iSubject> (hate|do not (really )?like|can not stand) [[my <longPhrase>]]<tail>']
  replies:
    - It's draining to feel that way about {1}. What's the worst part?
    - I'm sorry. What's made you feel that way about {1}?
  followUp: *troubleAnswers
- id: wildcards.dislikeDoing
  match: ['<iSubject> (hate|do not (really )?like) to [[<longPhrase>]]<tail>']
  replies:
    - Not everyone likes to {1}. What puts you off?
    - So you'd rather not {1}. What's the worst part?
  followUp: &dislikeAnswers
    other:
      - I can see why that would wear on you.
      - That's understandable. Nobody has to like everything.
- id: wildcards.dislike
  match: ['<iSubject> (hate|dislike|detest|(do not|no) (really )?(like|enjoy|care for)|can not stand|am not (really |much of )?(a (big |huge )?fan of|into)) [[<longPhrase>]]<tail>']
  ignore: ['myself|my \w+|people']
  replies:
    - Not a fan of {1}, then. What put you off?
    - It sounds as if you've had enough of {1}. What's the worst part?
  followUp: *dislikeAnswers
- id: wildcards.likeDoing
  match: ['<iSubject> (like|love) to [[<longPhrase>]]<tail>']
  replies:
    - So you like to {1}. What do you enjoy most about it?
    - It's good to know what you enjoy. How often do you get to {1}?
  followUp: &likeAnswers
    other:
      - I can see the appeal.
      - It's good to have things like that in your life.
- id: wildcards.lovePerson
  match: ['<iSubject> (like|love|adore) [[my <phrase>]]<tail>']
  replies:
    - That's lovely to hear. What's the best thing about {1}?
    - It's a good thing to be able to say. What do you like most about {1}?
  followUp: *likeAnswers
- id: wildcards.loveWhen
  match: ['<iSubject> (like|love) (it )?(when|how) (?!you )\w+']
  replies:
    - Small pleasures like that make a day. What is it about those moments?
    - That's a good thing to notice and enjoy. Does it happen often?
- id: wildcards.loveThat
  match: ['<iSubject> (like|love|loved|enjoy|enjoyed) (that|this|those|these) [[\w+]]<tail>']
  replies:
    - It's good to find something you like that much. What's the best thing about the {1}?
    - You sound like a real fan. What won you over about the {1}?
  followUp: *likeAnswers
- id: wildcards.like
  match: ['<iSubject> (like|love|loved|enjoy|enjoyed|adore|prefer|am (really |super |so )?(into|obsessed with|interested in|passionate about)|am a (big |huge )?fan of) [[<longPhrase>]]( better| more| best)?<tail>', '^my favourite (\w+ ){1,3}(is|was|are|would be|has to be) (probably |definitely )?[[<longPhrase>]]<tail>', '^[[<phrase>]] (is|are) (probably |definitely )?my (all time )?favourite']
  replies:
    - '{1}! What''s the appeal for you?'
    - So you're a fan of {1}. What won you over?
  ignore: ['being <badFeeling>']
  followUp: *likeAnswers
- id: wildcards.goodAt
  match: ['<iAm> (good|great|decent|skilled|the best) at [[<longPhrase>]]<tail>']
  replies:
    - Being good at {1} is something to be proud of. How did you learn?
    - Good at {1}! Was that talent or practice?
  followUp:
    other: ["However it came, it's yours now. Keep it up."]
- id: wildcards.badAt
  match: ['(<iAm> (bad|terrible|awful|horrible|hopeless|useless|no good|not (<degree> |that )?(good|great|the best))|<iSubject> suck) (at|with|in) [[<longPhrase>]]<tail>']
  replies:
    - Lots of people find {1} hard, and it usually gives way to practice. Which part trips you up?
    - Not good at {1} yet, you mean. Is it something you'd like to get better at?
  followUp:
    yes: [Then try ten minutes a day on the easiest version of it. Small and often works.]
    no: [Fair enough. Nobody has to be good at everything.]
    other: ["That's a common snag. Take just that piece, slowly, a few minutes a day."]

# The user's life
- id: daily.busy
  match: ['<iSubject> (have|have got|got) (a lot|lots|so much|too much|tons|a ton|loads|plenty)( of)? ((work|things|stuff) )?(to do|work|going on)']
- id: conversation.myEnglish
  match: ['my english (is|was) (<degree> )*(poor|bad|weak|terrible|not)', 'i (can not|do not) (speak|write|understand|know) (much |good )?english']
- id: exams.soon
  match: ['<iSubject> (have|have got|got) (a|an|two|three|four|\d|my|some) (\w+ ){0,2}(exams?|tests?|midterms?|finals?|quiz)(?! (results?|back|score))']
- id: wildcards.allergy
  match: ['<iAm> allergic to [[<phrase>]]<tail>']
  replies:
    - Being allergic to {1} must take some watching. Is it hard to avoid?
    - So it's no {1} for you. How did you find out?
- id: health.aches
  match: ['(pain|ache|cramp) in my (legs?|knees?|back|foot|feet|shoulder|arm|hand|neck|hip)|my (legs?|knees?|back|foot|feet|shoulder|arm|hand|neck|hip) (hurts?|aches?|(is|are) (sore|paining|aching))']
- id: wildcards.planning
  match: ['<iAm> (planning|thinking (about|of)|considering) (?!to |on )[[<longPhrase>]]<tail>']
  replies:
    - So you've got {1} in mind. How far have you got with it?
    - '{1}, I see. What''s got you thinking about it?'
- id: advice.criticism
  match: ['^(people|everyone|they|my \w+) (always )?(thinks?|says?|calls?|tells?) (that )?(i am|me) (\w+ ){0,2}(<badFeeling>|<dimWord>|crazy|lazy|fat|ugly|boring|selfish|quiet|shy|annoying)']
- id: wildcards.home
  match: ['(<iAm> (originally )?from|<iSubject> (come from|live in|grew up in|was born in|stay in)) [[<phrase>]]( originally)?<tail>']
  replies:
    - '{1}! I only know places by what people tell me. What''s it like there?'
    - I'd like to hear about {1} from someone who knows it. What's the best thing about it?
  followUp:
    other: ["That gives me a picture. It's better than any map.", "Thanks for the tour. I don't get out much."]
- id: wildcards.studying
  match: ['(<iAm> (studying|majoring in|learning( about)?|trying to learn)|<iSubject> study|^my major is) (?!for |at |in |now|hard|how|with )[[<phrase>]]<tail>']
  replies:
    - '{1}! What drew you to that?'
    - There's plenty to get your teeth into with {1}. How are you finding it?
  followUp:
    other: ["That makes sense. Keep at it, a little each day goes a long way."]
- id: wildcards.workplace
  match: ['(<iSubject> work|<iAm> working) [[(at|in|for|as) <longPhrase>]]<tail>']
  replies:
    - Working {1} must keep you busy. Do you enjoy it?
    - So you work {1}. Does it suit you?
  followUp: *tasteAnswers
- id: advice.habits
  match: ['(be|become) a better (person|man|woman|me)|(improve|better|change) myself']
- id: work.haveJob
  match: ['^(i am|am) (a|an) (\w+ )?<jobTitle>']
- id: friends.good
  match: ['<iSubject> have (many|lots of|a lot of|some|plenty of|a few) (good |great |close )?friends']
- id: wildcards.selfLabel
  match: ['^(i am|am) (<degree> )?[[(a|an) (?!bit |little |lot |mess|wreck|victim|widow|orphan|addict|alcoholic)<phrase>]]<tail>']
  replies:
    - '{1}, are you? What''s that like?'
    - So you're {1}. How did that come about?
  followUp:
    other: ["Thanks for telling me. I like getting to know you."]
- id: wildcards.pastime
  match: ['<iSubject> [[(play|build|write|read|watch|teach|sell|sing|draw|paint|cook|bake|listen to|collect|speak|ride|grow) <longPhrase>]]<tail>']
  replies:
    - So you {1}! How did you get into that?
    - It's good to know you {1}. What do you like most about it?
  followUp: *likeAnswers
- id: wildcards.bought
  match: ['<iSubject> (bought|ordered|got(?= (a|some) new)) [[<longPhrase>]]<tail>']
  replies:
    - Ooh, {1}! Are you pleased so far?
    - '{1}! Was that planned or a spur of the moment thing?'
- id: wildcards.want
  match: ['<iSubject> (want|need|would like|could use|am craving|could go for|wish i had) [[(?!\w+ (\w+ )?(snooze|doze|kip|siesta|lie down|shut eye))(a|an|some|more|new) <phrase>]]<tail>']
  replies:
    - I'd get you {1} if I could. What's brought that on?
    - I hope you get {1} soon. What difference would it make?
  followUp:
    other: ["That makes sense. I hope it comes your way."]
- id: wildcards.ambition
  match: ['<iSubject> (want|would like|would love|hope|plan|am planning|have always wanted|am going|am studying) to (be|become) [[(a|an) <phrase>]]<tail>']
  replies:
    - '{1}! That''s something to aim for. What draws you to it?'
    - I can picture you as {1}. What gave you the idea?
  followUp: &planAnswers
    other:
      - That makes sense. One step at a time, then.
      - I hope it works out. Let me know how it goes.
- id: wildcards.wishCould
  match: ['<iSubject> wish i could [[<longPhrase>]]<tail>']
  replies:
    - It would be something, being able to {1}. What would it change for you?
    - I can see why you'd wish to {1}. What's brought it to mind?
  followUp: *planAnswers
- id: feelings.wantSpace
  match: ['<iSubject> (want|need|would like) to be (left )?alone']
- id: love.ex
  match: ['get over (someone|him|her|my ex|a break ?up)']
- id: health.weight
  match: ['(how|help me|want|need|trying) ... lose (some )?weight']
- id: wildcards.wantTo
  match: ['<iSubject> (want|would like|would love|hope|plan|am planning|am hoping|am trying|have been trying|have always wanted) to (?!know|ask|hear|tell|say|see if)[[<longPhrase>]]<tail>']
  replies:
    - So you'd like to {1}. What would the first step be?
    - What's got you wanting to {1}? I'd like to hear.
  followUp: *planAnswers
- id: wildcards.haveTo
  match: ['<iSubject> (have to|need to|have got to|got to|must|should( probably| really)?) (?!probably|really|know|ask|tell|say|admit|have|be )[[<longPhrase>]]<tail>']
  replies:
    - So you need to {1}. Is it weighing on you?
    - If you need to {1}, don't let me hold you up. Is it something you're dreading?
  followUp:
    yes: [Then start with the smallest piece. The rest is easier once you're moving.]
    no: [Good. I hope it goes smoothly.]
    other: [That's understandable. I hope it goes smoothly.]
- id: wildcards.reluctant
  match: ['<iSubject> (do not|no) (really )?want to (?!be |feel |lose |fail)[[<longPhrase>]]<tail>']
  replies:
    - It's all right not to want to {1}. What's putting you off?
    - So you'd rather not {1}. What's behind that?
  followUp: *troubleAnswers
- id: wildcards.cannot
  match: ['<iSubject> (can not|no fit|do not know how to) (seem to |even |really )?(?!wait|believe|say|tell|imagine|complain|help|stand|think of)[[<longPhrase>]]<tail>']
  replies:
    - It's frustrating when you can't {1}. What gets in the way?
    - Not being able to {1} is no fun. What have you tried so far?
  followUp:
    other:
      - I see. Try the smallest piece you can manage today, and ask someone about the part that's left.
      - Putting it in words often shows where the snag is. Be patient with yourself.
- id: wildcards.never
  match: ['<iSubject> have (never|not) (actually |really |even )?[[(been|seen|tried|played|watched|read|heard|eaten|had|gone|done|met|visited) <longPhrase>]]<tail>']
  ignore: ['been (feeling|sleeping|eating|well|able|so|this|more|happy|happier|loved)|had (a|any) (friend|food|sleep)\w*|not (eaten|had)']
  replies:
    - I've never {1} either, if that's any comfort. Would you like to?
    - Never {1}? There's still time. Is it something you'd want?
  followUp:
    yes: [Then I hope you get the chance soon.]
    no: [Then you're not missing a thing.]
- id: wildcards.usedTo
  match: ['<iSubject> used to [[<longPhrase>]]<tail>']
  replies:
    - So you used to {1}. What changed?
    - I didn't know you used to {1}. How do you feel about it now?
- id: wildcards.pet
  match: ['<iSubject> (have|have got|got|own|adopted) [[<article> (\w+ ){0,2}<pet>( and <article> \w+)?]]<tail>']
  replies:
    - '{1}! That must keep things lively. Tell me more, I like animal stories.'
    - Lucky you, with {1}. What's the funniest habit you've seen so far?
- id: wildcards.hadGoodTime
  match: ['<iSubject> had (such )?[[(a|an|the) (<degree> )?(<praiseWord>|nice|delicious) <phrase>]]<tail>']
  replies:
    - '{1}! What made it so good?'
    - I'm glad you had {1}. What was the best part?
  followUp: *goodNewsAnswers
- id: wildcards.did
  match: ['(<iSubject>|^we( just)?) [[(watched|played|baked|cooked|ate|started (watching|reading|playing|learning)|joined|painted|listened to|learned|learnt) <longPhrase>]]<tail>']
  replies:
    - So you {1}. How was it?
    - You {1}? Did you enjoy it?
  followUp:
    yes: [Then it was time well spent.]
    no: ["Ah well, now you know."]
    other: ["Thanks for the review. It's the only way I get to try things."]
- id: wildcards.formerJob
  match: ['<iSubject> (was|worked as|have been) [[(a|an) (\w+ )?<jobTitle>]]']
  replies:
    - You must have some stories from being {1}. What did you like best about it?
    - '{1}! What did that work teach you?'
  followUp:
    other: ["That's the sort of thing only experience gives you."]
- id: wildcards.finished
  match: ['<iSubject> (have |had )?(just )?(finished|completed|got done with|am done with)( up)? [[<longPhrase>]]<tail>']
  replies:
    - So that's {1} done. How was it?
    - It's a good feeling to have finished {1}. What's next?
- id: wildcards.went
  match: ['(<iSubject>|^we) went [[(<gerund>|on|out|for)( \w+){0,5}?]]<tail>']
  replies:
    - You went {1}! What was the best part?
    - I'd like to hear about going {1}. What stood out?
  followUp: *storyAnswers
- id: wildcards.wentTo
  match: ['(<iSubject>|^we) (went to|have been to|visited|(got|came) back from) [[<longPhrase>]]<tail>']
  ignore: ['sleep|bed|see|get|buy|funeral|burial|hospital|jail|prison']
  replies:
    - '{1}! How was it?'
    - I've never been to {1}, or anywhere else. What was it like?
- id: wildcards.goingTo
  match: ['(<iAm>|^we are) (going|about|off|heading) to [[<longPhrase>]]<tail>']
  ignore: ['fail|lose|cry|be|get|have|funeral|burial|hospital|jail|prison|scream|explode|throw up|miss']
  replies:
    - Off to {1}, then. Are you looking forward to it?
    - So you're going to {1}. How are you feeling about it?
  followUp:
    yes: [Good! I hope it's even better than you expect.]
    no: ["Then I hope it's over quickly, with something nice afterwards."]
    other: [That's understandable. Tell me how it goes.]
- id: wildcards.activity
  match: ['(<iAm>|^we are|^just) [[<gerund>( \w+){0,6}?]]<tail>']
  ignore: ['doing (<degree> )?<wellbeing>|looking for|planning|thinking|talking|trying|starting|beginning|hoping|<badFeeling>|<badEvent>']
  replies:
    - '{1}, and still time for a chat! How is it?'
    - Ah, so you're {1}. How is it?
- id: wildcards.praisedThing
  match: ['^(?!it |that is |this is |today |life |everything |all |there |my )[[<phrase>]] (is|are) (<degree> )*(the best|the greatest|amazing|awesome|hilarious|delicious|underrated|(so|really|very|super) (good|fun|cool|cute|beautiful|nice|interesting))$']
  replies:
    - That's high praise for {1}. What won you over?
    - A vote for {1}, noted. What's the best part, for you?
  followUp:
    other: [You make a good case.]
- id: wildcards.praisedPerson
  match: ['^[[my (\w+ )??(<person>|friends|kids|roommates|students|teachers)]] (is|are) (<degree> )*(kind|nice|sweet|great|amazing|awesome|wonderful|supportive|caring|helpful|funny|smart|lovely|patient|the best)(?! (but|at|to \w+ but))']
  replies:
    - It's lovely to hear you speak of {1} that way. Have you told them?
    - You're lucky in {1}, by the sound of it. Do they know you think so?
  followUp:
    yes: [Good. People carry words like that for years.]
    no: [It might make their week.]
- id: wildcards.hopeFor
  match: ['<iSubject> (hope|am hoping|pray) (that )?(i|it|we|my \w+|things|everything|tomorrow) (will |can |is |are )?(pass|passes|win|wins|get (in|the|a)|gets? better|go well|goes well|works? out|do well|does well|be (ok|fine|better)|ok|better|(does|will) not rain|(do|will) not fail|make it)']
  replies:
    - I hope so too. When will you know?
    - I'm hoping with you. Come and tell me how it turns out.
- id: wildcards.calledThing
  match: ['^you are (just |like |such )?[[(a|an) (banana|toaster|tomato|cabbage|sandwich|pickle|noodle|muffin|chicken|duck|fish|frog|monkey|goat|cat|unicorn|wizard|ghost|alien|calculator|fridge|microwave|rock|tree|chair|box|toy|teapot|dinosaur)]]$']
  replies:
    - '{1}? That''s a new one. I''d always thought of myself as more of a bird.'
    - I've been called many things, but {1} may be my favourite.
- id: feelings.notUpset
  match: ['^i am not (<degree> |that |feeling |being |at all )*(sad|upset|angry|mad|worried|scared|afraid|nervous|anxious|stressed|offended|jealous|bitter|annoyed|disappointed|depressed)$']
- id: conversation.repeating
  match: ['^(why do )?you (always|keep|only|just keep) (say|saying|ask|asking|reply|replying|answer|answering)']
- id: identity.pets
  match: ['^(<questionWord>|<auxiliary>|any) (\w+ ){0,6}pets & you|your']
- id: preferences.hobbies
  match: ['your (hobbies|interests|pastimes)']
