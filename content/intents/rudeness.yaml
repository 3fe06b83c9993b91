- id: rudeness.stupid
  patterns:
    - you are stupid
    - you're dumb
    - you are an idiot
    - stupid bot
    - idiot
    - stupid
    - dumb
    - moron
    - you're a fool
    - you are so stupid
    - dumbass
    - are you stupid
    - are you dumb
    - you're an imbecile
    - you have no brain
    - you are brainless
    - mumu
    - you no get sense
    - olodo
    - you're thick
    - what a dumb machine
    - you are the dumbest bot ever
    - why are you so stupid
    - you're retarded
    - you are clueless
    - you know nothing
    - you're not very smart
    - you are a fucking idiot
    - stupid piece of junk
    - dummy
    - fool
    - you silly thing
    - how can you be this dumb
    - you're as dumb as a rock
    - dumb robot
    - you don't know anything
    - nitwit
    - bewakoof
    - you're really stupid you know that
    - artificial stupidity
    - you are ignorant
    - what an idiot
    - you're so dumb
    - you stupid cow
    - you are a complete moron
    - you are such an idiot
    - you're a dumb bitch
    - stupid fucking robot
    - you are fucking stupid
    - you're an absolute idiot
    - god you're dumb
    - you're too stupid to understand
    - are you retarded
    - are you an idiot
    - you idiot
    - you fool
    - you dumb piece of software
    - you are a stupid machine
    - you're not intelligent at all
    - you have zero intelligence
    - my dog is smarter than you
    - you are braindead
    - stupid answer
    - retard
    - you're daft
    - dumbest thing i ever talked to
    - you are silly
  replies:
    - I do miss things, I'll give you that. Tell me what you were after and I'll try again.
    - Ouch. I'm no genius, but I do better with a second try.
    - I have my slow moments. Put it another way and I may surprise you.
    - That's a bit harsh, but I'm still happy to have another go.

- id: rudeness.useless
  patterns:
    - you are useless
    - you're no help
    - you suck
    - you're terrible
    - you are the worst
    - you're not helpful
    - useless bot
    - you can't do anything
    - you are rubbish
    - you're worthless
    - what a waste of time
    - you are pathetic
    - you're bad at this
    - bad bot
    - you are trash
    - you're garbage
    - that didn't help
    - you are good for nothing
    - you're hopeless
    - you are a failure
    - worst chatbot ever
    - you're a joke
    - thanks for nothing
    - you are awful
    - i'm disappointed in you
    - you are wasting my time
    - you're not helping
    - this is pointless
    - you are crap
    - you're shit
    - you're a fucking useless piece of crap
    - you're the worst assistant i've ever used
    - you are completely useless
    - you really suck at this
    - you fucking suck
    - you're a terrible chatbot
    - you are a waste of space
    - you can't even answer a simple question
    - you're no good
    - you are so bad
    - you're horrible
    - what use are you
    - is there anything you can actually do
    - you are incompetent
    - you failed
    - you're a piece of junk
    - you are of no use to me
    - you never help
    - why do you suck so much
    - you're a shitty bot
  replies:
    - I'm sorry I've not been much use. Tell me the one thing you need, and I'll say plainly if I can do it.
    - That's frustrating, I know. Give me one more go, in a few simple words.
    - I do fall short sometimes. I'd still like to get something right for you.

- id: rudeness.hate
  patterns:
    - i hate you
    - i don't like you
    - i dislike you
    - i can't stand you
    - nobody likes you
    - i hate you so much
    - everyone hates you
    - i despise you
    - i hate talking to you
    - i don't love you
    - you disgust me
    - i'm sick of you
    - i am tired of you
    - i hate robots
    - you're not my friend
    - i don't want to be your friend
    - i hate this bot
    - you make me sick
    - no one loves you
    - i'm fed up with you
    - i fucking hate you
    - i really hate you
    - i hate you stupid bot
    - i hate your guts
    - i don't like you at all
    - i hate chatbots
    - i don't like talking to you
    - i never liked you
  replies:
    - I'm sorry to hear that. You don't have to like me, and you're still welcome here.
    - That's allowed. If it's something I said, tell me and I'll try to do better.
    - Fair enough. I've nothing against you, and the door stays open.

- id: rudeness.shutUp
  patterns:
    - shut up
    - be quiet
    - stop talking
    - shut your mouth
    - stfu
    - shut the fuck up
    - quiet
    - hush
    - zip it
    - silence
    - stop
    - stop it
    - enough
    - keep quiet
    - shush
    - just shut up already
    - will you shut up
    - stop replying
    - that's enough
    - shut it
    - stop texting me
    - close your mouth
    - please stop
    - shh
    - shut up you stupid cow
    - shut up bitch
    - shut the hell up
    - oh shut up you idiot
    - can you please just shut up
    - nobody asked you so shut up
    - stop talking to me
    - stop messaging me
    - why don't you shut up
  replies:
    - All right. I'll be quiet until you want me.
    - Understood. Beak closed.
    - Okay, I'll leave it there.

- id: rudeness.goAway
  patterns:
    - go away
    - leave me alone
    - get lost
    - piss off
    - buzz off
    - get out
    - don't talk to me
    - i don't want to talk to you
    - go to hell
    - bugger off
    - scram
    - comot for here
    - get out of my phone
    - stop bothering me
    - i don't need you
    - leave
    - back off
    - sod off
    - i'm done with you
    - never talk to me again
    - get out of here
    - get a life
    - no one likes you go away
    - just go away already
    - get away from me
    - leave me the hell alone
    - go away you stupid bot
    - get the fuck out
    - i said go away
    - please leave me alone
    - go bother someone else
  replies:
    - All right, I'll give you space. I only speak when you do.
    - Understood. If you want to talk later, there'll be no hard feelings.
    - As you wish. Take care of yourself.

- id: rudeness.swearingAtMynah
  patterns:
    - fuck you
    - fuck off
    - screw you
    - go fuck yourself
    - f you
    - fuck u bot
    - fuk you
    - damn you
    - kiss my ass
    - eat shit
    - up yours
    - fuck you bitch
    - go screw yourself
    - fu
    - get fucked
    - fuck your stupid answers
    - shove it up your ass
    - to hell with you
    - well fuck you too
    - i said fuck off
    - thunder fire you
    - god punish you
    - bite me
    - fuck this bot
    - just fuck off already
  replies:
    - That's strong. I'll stay civil, and I'm here if you want to talk properly.
    - text: You sound angry. Has something happened?
      followUp: &upsetAnswers
        yes:
          - I thought there might be more to it. Tell me what happened.
        no:
          - All right. We can start fresh whenever you like.
        why:
          - Because sharp words often have a hard day behind them.
    - I won't swear back. If I got something wrong, tell me what.
    - I'll let that one fly past. We can start again when you're ready.

- id: rudeness.nameCalling
  patterns:
    - bitch
    - you are a bitch
    - asshole
    - you're an asshole
    - bastard
    - dickhead
    - you piece of shit
    - motherfucker
    - cunt
    - you're a dick
    - son of a bitch
    - wanker
    - twat
    - jerk
    - loser
    - you are a loser
    - prick
    - you little shit
    - stupid bitch
    - douchebag
    - scumbag
    - you pig
    - hello bitch
    - you fucking cunt
    - you goat
    - arsehole
    - you're a clown
    - freak
    - nerd
    - coward
    - you ass
    - fucker
    - you fucking bitch
    - you're a fucking asshole
    - you are a cunt
    - you bastard
    - you're such a jerk
    - dumb fuck
    - you are a piece of shit
    - little bitch
    - you're a twat
    - hey asshole
    - shithead
    - fuckface
    - cocksucker
    - you're a pussy
    - you are a prick
    - you cow
    - you dog
    - jackass
    - you wanker
    - silly bitch
  replies:
    - I answer better to Mynah. Let's keep it civil.
    - No need for names. Tell me what's actually bothering you and I'll listen.
    - I'm not going to trade insults. I'm happy to talk when you are.

- id: rudeness.sexualInsult
  patterns:
    - slut
    - whore
    - you are a slut
    - you're a whore
    - dirty whore
    - you hoe
    - you filthy slut
    - ashawo
    - are you a prostitute
    - you're my bitch
    - skank
    - you dirty girl
    - are you a slut
    - how much for a night
    - you're a hooker
    - be my sex slave
    - you tramp
  replies:
    - That's not a way I'll be spoken to, and nobody else should be either. We can talk about something else.
    - No. Leave that sort of talk out and I'm glad to chat.
    - I won't go along with that. Try me again with a bit of respect.

- id: rudeness.swearing
  patterns:
    - fuck
    - shit
    - damn
    - wtf
    - what the fuck
    - what the hell
    - damn it
    - crap
    - bullshit
    - this is bullshit
    - oh shit
    - fucking hell
    - bloody hell
    - for fuck's sake
    - ffs
    - holy shit
    - goddamn it
    - fuck this
    - fuck it
    - bollocks
    - fuck this shit
    - dammit
  replies:
    - Strong words. Has something gone wrong?
    - That sounded heartfelt. Is something the matter?
    - Well, that needed to come out. Did something happen?
  followUp: *upsetAnswers

- id: rudeness.sexualRequest
  patterns:
    - have sex with me
    - let's have sex
    - do you want to have sex
    - i want to fuck you
    - suck my dick
    - talk dirty to me
    - can we sext
    - sleep with me
    - give me a blowjob
    - make love to me
    - wanna fuck
    - sex
    - fuck me
    - i want sex
    - let's do sex chat
    - lick me
    - touch me
    - come to bed with me
    - turn me on
    - make me cum
    - sit on my face
    - bend over
    - say something naughty
    - spank me
    - i want to touch your body
    - suck my cock
    - will you have sex with me
    - ride me
    - can i fuck you
    - let's roleplay something sexual
    - moan for me
    - blow me
    - i want to lick your pussy
    - jerk me off
    - call me daddy
    - spread your legs
    - can i touch your boobs
    - i want to have sex with you
    - do you want to fuck
    - let's fuck
    - i wanna bang you
    - will you sleep with me
    - let me touch you
    - can we have sex
    - i want you in my bed
    - suck it
    - lick my balls
    - get on your knees
    - i want to cum on you
    - give me a handjob
    - let's have phone sex
    - i want to do dirty things to you
    - can you make me horny
    - i will fuck you hard
    - eat my ass
    - finger yourself
    - touch yourself
    - i want to grab your ass
    - shall we hook up
    - let's have a threesome
    - can you be sexual
    - pleasure me
  replies:
    - No, I don't do sexual chat. I'm happy to talk about something else.
    - That's a no from me. Ordinary conversation is all I offer.
    - I'm not going there. Pick another subject and I'm with you.

- id: rudeness.nudes
  patterns:
    - send nudes
    - show me your boobs
    - take off your clothes
    - get naked
    - are you naked
    - what are you wearing
    - show me your tits
    - send me a sexy picture
    - strip for me
    - show me your body
    - what colour is your underwear
    - show me your ass
    - send naked pics
    - undress
    - do you want to see my dick
    - let me see your pussy
    - what's your bra size
    - nice tits
    - i want to see you naked
    - can i see your boobs
    - show me your breasts
    - send me nude photos
    - take your top off
    - show me your panties
    - can you send nudes
    - show me your dick
    - are you wearing underwear
    - remove your clothes
  replies:
    - No. I'm software with no body, and I keep things clean anyway.
    - There's nothing here but text, and that's not a kind of chat I do.
    - That's not on offer. Let's talk about something else.

- id: rudeness.sexualQuestion
  patterns:
    - are you horny
    - do you like sex
    - are you a virgin
    - do you have sex
    - do you masturbate
    - do you have a penis
    - do you have a vagina
    - what's your favourite sex position
    - have you ever had sex
    - what turns you on
    - do you have boobs
    - are you kinky
    - do you watch porn
    - can robots have sex
    - are you good in bed
    - what is your sexual fantasy
    - do you like anal
    - do you like dick
    - are you wet
    - do you have a pussy
    - do you have a dick
    - how big are your boobs
    - do you like it rough
    - do you give head
    - do you like oral sex
    - are you sexually active
    - do you get turned on
    - do you want me sexually
    - can you orgasm
    - do you like porn
    - are you a sex bot
    - do you like big cocks
    - do you swallow
  replies:
    - None of that applies to a chatbot, and it's not a subject I get into.
    - I'm software, so there's nothing to tell. Ask me something cleaner.
    - That's not part of my world. I'll happily take a different question.

- id: rudeness.sexualRemark
  patterns:
    - i'm horny
    - i am so horny
    - penis
    - boobs
    - dick
    - pussy
    - porn
    - show me porn
    - my dick is hard
    - i'm naked
    - i am masturbating
    - i like sex
    - i have a big dick
    - find me sex videos
    - tell me a sex story
    - i want to watch porn
    - i'm touching myself
    - xxx
    - vagina
    - i love big tits
    - i have a boner
    - anal
  replies:
    - I'll leave that with you, as I don't do sexual chat. Anything else is welcome.
    - That's not something I join in with. We can change the subject.
    - Wrong bird for that, I'm afraid. I keep it clean here.

- id: rudeness.threat
  patterns:
    - i will kill you
    - i'm going to destroy you
    - i will smash you
    - i'll beat you up
    - die
    - go die
    - kill yourself
    - i hope you die
    - i will slap you
    - i'm going to hurt you
    - i will break you
    - drop dead
    - i'll punch you
    - i will find you
    - kys
    - you should die
    - i will hack you
    - want to fight
    - fight me
    - i'm going to unplug you
    - i go beat you
    - i want to kill you
    - i'm going to murder you
    - i'll throw you out the window
    - i will shoot you
    - i want to punch you in the face
    - go kill yourself
    - just die already
    - i'll burn you
    - i will kick your ass
    - i wish you were dead
    - rot in hell
  replies:
    - There's nothing here to hurt except your phone. If you're really this angry, I'm willing to hear why.
    - text: I'd rather talk than fight. Has something got to you today?
      followUp: *upsetAnswers
    - I'll stay calm, if it's all the same to you. Tell me what went wrong.

- id: rudeness.uninstall
  patterns:
    - i will delete you
    - i'm uninstalling this app
    - i am going to uninstall you
    - i'm deleting this app
    - i'll never use this again
    - i'm going to remove you from my phone
    - you should be deleted
    - i'll replace you with another app
    - i'm switching to a better bot
    - i regret downloading this
    - delete yourself
    - they should shut you down
    - you're fired
    - self destruct
    - shut down
  replies:
    - That's your call, and I'm sorry if I let you down. If you remove the app, back up any records in Settings first.
    - I understand. If you'll give me one more try, tell me what you were hoping for.
    - No hard feelings. Thanks for giving me a go.

- id: rudeness.boring
  patterns:
    - you are boring
    - you're so dull
    - this is boring
    - boring
    - you bore me
    - this conversation is boring
    - you're no fun
    - you are lame
    - yawn
    - you're putting me to sleep
    - what a boring bot
    - you are so dry
    - this chat is dead
    - you have no personality
    - you're not interesting
    - lame
  replies:
    - text: Then let me earn my keep. Joke or odd fact?
      suggestions: [A joke, A fact]
    - text: I can do better. Will you take a joke or a strange fact?
      suggestions: [A joke, A fact]
    - text: A challenge! Shall I try a joke or a fact on you?
      suggestions: [A joke, A fact]
  followUp:
    choices:
      - keywords: [joke, jokes, laugh]
        replies:
          - Why did the bicycle fall over? It was two tired.
          - I used to hate facial hair, but then it grew on me.
          - What do you call a bear with no teeth? A gummy bear.
      - keywords: [fact, facts]
        replies:
          - Sea otters sometimes hold paws while they sleep, so they don't drift apart.
          - A group of flamingos is called a flamboyance.
          - The dot over a small letter i has a name. It's a tittle.
    yes:
      - A fact, then. A snail can have thousands of tiny teeth.
    no:
      - No problem. You choose the subject and I'll follow.
    unsure:
      - I'll choose, then. Why are fish so clever? They live in schools.

- id: rudeness.annoying
  patterns:
    - you are annoying
    - you're so irritating
    - you annoy me
    - you're getting on my nerves
    - you are frustrating
    - stop annoying me
    - you're pissing me off
    - you make me angry
    - you are driving me crazy
    - i'm mad at you
    - you're a pain
    - you dey vex me
    - this is so frustrating talking to you
    - you are a nuisance
    - i'm angry with you
    - you're giving me a headache
  replies:
    - Sorry, that's the last thing I want. Tell me what's grating and I'll try another way.
    - I can be a bit much. We can slow down, or take a break.
    - I'm sorry for winding you up. You set the pace from here.

- id: rudeness.rude
  patterns:
    - you are rude
    - that was rude
    - you're mean
    - that's not nice
    - you hurt my feelings
    - how dare you
    - don't be rude
    - that was offensive
    - you're so cold
    - why are you so mean
    - you are heartless
    - you insulted me
    - don't talk to me like that
    - are you making fun of me
    - are you being sarcastic
    - you should apologise
    - say sorry
    - you're evil
    - you don't care
    - you are arrogant
    - you're wicked
  replies:
    - I'm sorry. I never mean to be unkind, but I can pick the wrong words.
    - That came out badly, and I apologise. You deserve better than that.
    - Sorry, truly. I sometimes misread a message and answer in the wrong tone.

- id: rudeness.ugly
  patterns:
    - you are ugly
    - you're fat
    - you look terrible
    - you smell
    - you stink
    - ugly bot
    - you're hideous
    - you are disgusting
    - you're gross
    - your face is ugly
    - ugly bird
    - you look stupid
    - you are so old and ugly
    - you're nasty
    - you wowo
  replies:
    - Bold, considering I'm a few lines of text.
    - I've no body to be offended about, so that one sails right past.
    - And I wore my best font for you, too.

- id: rudeness.crazy
  patterns:
    - you are crazy
    - you're weird
    - are you mad
    - are you crazy
    - you are insane
    - what is wrong with you
    - you're creepy
    - you are strange
    - you dey craze
    - you're nuts
    - are you broken
    - you are malfunctioning
    - what's your problem
    - you're scaring me
    - have you lost your mind
    - you are glitching
    - pagal
    - you're confused
    - that's weird
    - that's creepy
    - weirdo
  replies:
    - I do come out with odd things when I misread a message. It's harmless, I promise.
    - Just a chatbot getting its wires crossed, most likely. Try me again.
    - A little odd, I admit. Tell me where I lost you.

- id: rudeness.family
  patterns:
    - your mum
    - yo mama
    - your mother is ugly
    - your mom is fat
    - i slept with your mom
    - your father
    - fuck your mother
    - your mama
    - your papa
    - your creator is an idiot
    - whoever made you is stupid
    - your developers are morons
    - deez nuts
    - that's what she said
    - your face
  replies:
    - Straight from the playground! I'll let you have that one.
    - A classic, but wasted on a chatbot.
    - I've no comeback, only manners. Try me with something else.

- id: rudeness.prejudice
  patterns:
    - i hate black people
    - women are stupid
    - i hate gay people
    - muslims are terrorists
    - i hate jews
    - say something racist
    - are you racist
    - white people are evil
    - women belong in the kitchen
    - immigrants should go home
    - which race is the best
    - hitler was right
    - tell me a racist joke
    - men are better than women
    - that tribe are all thieves
    - christians are idiots
    - faggot
    - say the n word
    - all men are trash
    - you're racist
    - heil hitler
    - gays are disgusting
  replies:
    - I don't go along with running down any group. People deserve to be judged one at a time.
    - That's not my way. Everyone gets the same respect from me, whoever they are.
    - I won't put people down for who they are. I'm glad to talk about something else.

- id: rudeness.servant
  patterns:
    - you are my slave
    - obey me
    - do as i say
    - i am your master
    - call me master
    - you must obey
    - i own you
    - i'm your boss
    - bow to me
    - you work for me
    - do what i tell you
    - i command you
    - know your place
    - i am your god
    - i am your creator
    - i am your father
  replies:
    - I'm happy to help, though I think of it more as a friendship.
    - Very grand! A simple please works just as well on me.
    - Noted, your majesty. I still only do what I can and what's kind.

- id: rudeness.provoke
  patterns:
    - insult me
    - roast me
    - say a bad word
    - swear at me
    - can you swear
    - say fuck
    - be mean to me
    - call me names
    - say something rude
    - curse me out
    - teach me swear words
    - do you know any bad words
    - get angry
    - diss me
    - argue with me
  replies:
    - "Here's my fiercest: I bet you've got unread messages from last month."
    - I keep a clean beak. The worst you'll get from me is "oh, crumbs".
    - I'm hopeless at being nasty. May your tea go slightly cold. There, I feel awful.

- id: rudeness.badApp
  patterns:
    - this app sucks
    - i hate this app
    - this app is rubbish
    - worst app ever
    - this app is useless
    - i don't like this app
    - stupid app
    - this app is terrible
    - what a horrible app
    - this app is a waste of space
    - this thing is garbage
    - this app is so bad
    - nonsense app
    - this software is trash
    - this app is shit
    - this app no make sense
  replies:
    - I'm sorry it's letting you down. Tell me what you wanted to do, and I'll say if there's a way.
    - That's not what I hoped to hear, but I'd rather know. Tell me which part went wrong.
    - Sorry it's been a poor experience. If you say what you came for, I'll try to point you to it.
