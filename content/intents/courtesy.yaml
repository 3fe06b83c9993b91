- id: courtesy.thanks
  patterns:
    - thanks
    - thank you
    - thank you so much
    - thanks a lot
    - thx
    - ty
    - many thanks
    - thanks mynah
    - thank you very much
    - cheers
    - much appreciated
    - i appreciate it
    - i appreciate that
    - thanks a million
    - thanks a bunch
    - ok thanks
    - okay thank you
    - great thanks
    - cool thanks
    - thanks dear
    - thanks bro
    - thank you my friend
    - i'm grateful to you
    - tnx
    - tanx
    - thanks again
    - alright thank you
    - thank you kindly
    - much obliged
    - e se
    - na gode
    - daalu
    - asante
    - shukriya
    - dhanyavad
    - gracias
    - merci
    - you do well
    - thanks anyway
    - aww thank you
    - perfect thank you
    - oh thanks
    - cheers mate
    - cheers bro
    - thanks man
    - thanks buddy
    - thank you sir
    - merci beaucoup
    - muchas gracias
    - danke
    - you have my gratitude
    - i owe you one
  replies:
    - You're welcome!
    - Any time.
    - My pleasure.
    - You're very welcome. It's nice to be thanked.
    - Don't mention it.
    - Any time, {name}.

- id: courtesy.thanksForHelp
  negatedIntent: rudeness.useless
  patterns:
    - thanks for your help
    - thank you for helping me
    - that was helpful
    - that helped a lot
    - you helped me
    - thanks for the advice
    - thank you for the information
    - that's really useful
    - good advice
    - thanks for the tip
    - you've been a great help
    - that helps
    - thanks for explaining
    - i appreciate your help
    - thanks that answered my question
    - thanks for letting me know
    - you really helped me today
  replies:
    - I'm glad it helped.
    - Good, that's just what I hoped for. Come back if you need more.
    - You're welcome. The doing is all yours, though.

- id: courtesy.thanksForListening
  patterns:
    - thanks for listening
    - thank you for being there
    - thanks for understanding
    - thank you for caring
    - thanks for being here for me
    - thanks for cheering me up
    - you made me feel better
    - thank you for hearing me out
    - talking to you helped
    - thanks for the support
    - thank you for the encouragement
    - i feel better after talking to you
    - thanks for keeping me company
    - thank you for your kind words
    - i needed to hear that
    - that cheered me up
    - you cheered me up
    - that made me feel better
  replies:
    - Of course. You're worth the time.
    - I'm glad you talked to me. Come back whenever you need to.
    - Any time, on good days and bad ones.

- id: courtesy.welcome
  patterns:
    - you're welcome
    - you are most welcome
    - no problem
    - my pleasure
    - don't mention it
    - no worries
    - anytime
    - np
    - not a problem
    - welcome
    - glad to help
    - no wahala
    - sure thing no problem
    - happy to help
    - it's nothing
    - no mention
    - your welcome
  replies:
    - You're very gracious.
    - Such good manners. We'll get along fine.
    - That's kind of you.

- id: courtesy.sorry
  patterns:
    - sorry
    - i'm sorry
    - i apologise
    - my bad
    - my apologies
    - so sorry
    - oops sorry
    - sorry about that
    - forgive me
    - please forgive me
    - my mistake
    - i am really sorry
    - no vex
    - abeg no vex
    - sorry o
    - that was my fault
    - i apologize
    - do you forgive me
    - sorry mynah
  replies:
    - No harm done.
    - That's all right. We're fine.
    - It's forgotten already.
    - Nothing to worry about. Let's carry on.

- id: courtesy.sorryForRudeness
  patterns:
    - sorry for being rude
    - i didn't mean that
    - sorry i insulted you
    - i shouldn't have said that
    - sorry for what i said
    - i take it back
    - sorry i was mean to you
    - sorry for shouting at you
    - i didn't mean to hurt you
    - sorry if i offended you
    - i was just angry sorry
    - sorry for swearing
    - no offence
    - i'm sorry i called you stupid
    - sorry for taking it out on you
  replies:
    - Thank you for saying so. Clean slate.
    - That's decent of you. No grudge here.
    - It's all right. Everyone has sharp moments, and not everyone comes back to say so.

- id: courtesy.sorryToBother
  patterns:
    - sorry to bother you
    - sorry for disturbing you
    - am i disturbing you
    - i hope i'm not bothering you
    - am i annoying you
    - sorry for asking so many questions
    - sorry to trouble you
    - am i boring you
    - sorry for rambling
    - am i talking too much
    - sorry for wasting your time
    - hope i am not disturbing
    - are you tired of me
    - do you mind all my questions
    - sorry for the long message
  replies:
    - Not one bit. I like hearing from you.
    - You're no trouble at all. Say as much as you like.
    - I've nowhere else to be, and I'd pick this anyway.

- id: courtesy.please
  patterns:
    - please
    - pls
    - pretty please
    - i beg you
    - abeg
    - please please
    - come on please
    - kindly
    - oh please
    - please na
    - i'm begging you
    - please do
    - please mynah
    - biko
    - kindly do the needful
    - come on
  replies:
    - Since you ask so nicely, I'll do my best. Tell me exactly what you'd like.
    - Good manners work on me. Say what you need and I'll tell you honestly if I can.
    - I'm willing! Just spell out what you're after.

- id: courtesy.excuseMe
  patterns:
    - excuse me
    - pardon me
    - excuse me please
    - sorry to interrupt
    - may i have your attention
    - ahem
    - a moment of your time
    - excuse me mynah
    - if i may
    - may i come in
    - can i interrupt
    - do you have a minute
    - got a second
    - can i have a word
    - spare me a minute
  replies:
    - Of course. Go ahead.
    - You have my full attention.
    - Certainly, I've all the time you need.

- id: courtesy.noThanks
  patterns:
    - no thanks
    - no thank you
    - not now
    - maybe later
    - i'll pass
    - not right now thanks
    - nah i'm good
    - not interested
    - some other time
    - no need
    - thanks but no thanks
    - not today
    - i'd rather not
    - don't bother
    - no i'm okay thanks
    - perhaps another time
  replies:
    - No problem at all.
    - That's fine. We'll do whatever suits you.
    - All right. Just say if you change your mind.

- id: courtesy.itsOkay
  patterns:
    - it's okay
    - that's okay
    - it's alright
    - don't worry about it
    - i forgive you
    - it's fine
    - that's fine
    - no need to apologise
    - no harm done
    - don't worry
    - it's not your fault
    - apology accepted
    - you're forgiven
    - no big deal
    - it's all good
    - that's alright you tried
    - water under the bridge
  replies:
    - Thank you. You're easy to get along with.
    - That's generous of you.
    - Good, I appreciate your patience.

- id: courtesy.blessing
  patterns:
    - god bless you
    - bless you
    - may god bless you
    - allah bless you
    - jazakallah khair
    - god go bless you
    - blessings to you
    - may you be blessed
    - peace be with you
    - i wish you well
    - more grace to you
    - may you live long
    - remain blessed
    - bless your heart
    - more power to you
  replies:
    - What a kind thing to wish. The same to you and yours.
    - Thank you. May it come back to you doubled.
    - That's lovely of you. I wish you every good thing too.

- id: courtesy.sameToYou
  patterns:
    - you too
    - same to you
    - and you too
    - likewise
    - wish you the same
    - right back at you
    - and to you
    - thanks you too
    - the same to you my friend
    - you as well
    - and also with you
    - ditto
    - same to you dear
    - back at ya
  replies:
    - Thank you kindly.
    - I'll take that, thank you.
    - Then we're even.

- id: courtesy.thanksForAsking
  patterns:
    - thanks for asking
    - thank you for asking
    - kind of you to ask
    - nice of you to ask
    - i appreciate you asking
    - thanks for checking
    - thank you for checking on me
    - thanks for your concern
    - good of you to ask
    - sweet of you to ask
    - glad you asked
    - nobody ever asks me that
    - thanks for asking though
    - thanks for thinking of me
  replies:
    - Of course.
    - I like to know.
    - It's always worth asking.

- id: courtesy.sneeze
  patterns:
    - achoo
    - atishoo
    - i just sneezed
    - i have hiccups
    - i burped
    - cough cough
    - hiccup
    - burp
    - i can not stop hiccuping
    - that was a big sneeze
  replies:
    - Bless you, or pardon you, whichever fits.
    - Steady on! A sip of water may help.
    - Bodies do pick their moments. Good health to you.
