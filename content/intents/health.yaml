- id: health.sick
  negatedIntent: health.well
  patterns:
    - i am sick
    - i feel sick
    - i'm ill
    - i am not feeling well
    - i feel unwell
    - i'm under the weather
    - i don't feel well
    - i no well
    - body no dey sweet me
    - i've been sick all week
    - i think i'm coming down with something
    - i am not keeping well
    - i feel poorly
    - i'm sick in bed
    - my health is not good
    - i fell sick
    - i've caught a bug
    - i feel weak and ill
    - i'm home sick today
    - i am feeling sickly
    - i woke up sick
    - i'm off colour
    - i have an infection
    - i'm not feeling too good physically
    - i am down with something
    - my body is not okay
    - i've been ill since yesterday
    - i keep falling sick
    - i feel really rough
    - i called in sick
    - i'm a little sick
    - sick
    - i'm getting sick
    - i am not strong today
    - i hate being sick
    - i'm sick as a dog
    - i feel out of sorts
    - i am suffering from an illness
    - my health is down
    - i'm still sick
    - i'm feeling sick today
    - i've been really sick
    - i am very ill
    - not feeling well
    - i'm sick and stuck at home
    - feeling unwell since morning
    - i feel awful i think i caught something
  replies:
    - text: Oh no, I'm sorry. Being ill is miserable. Have you been able to see a nurse or doctor?
      suggestions: [Yes, Not yet]
    - Poor you. Rest and plenty to drink are the jobs for today. Have you seen anyone about it?
    - That's rotten. Everything else can wait a bit. Has a health worker had a look at you?
    - I'm sorry you're unwell. Go very gently. Have you had it checked?
  followUp:
    yes:
      - text: Good. Follow what they said, and go back if it gets worse. Is someone looking after you?
        followUp:
          yes:
            - I'm glad. Let them fuss.
          no:
            - Then tell a friend or neighbour you're ill, so someone checks in. Keep water within reach.
    no:
      - text: If it's severe, getting worse or not clearing in a couple of days, please go. Is anyone with you?
        followUp:
          yes:
            - Good. Tell them how you really feel, and let them help.
          no:
            - Let a friend or neighbour know, so someone checks on you. Keep water within reach.
    other:
      - I can't tell what's causing it, but a nurse or pharmacist can help. Rest, and don't wait if it gets worse.

- id: health.well
  negatedIntent: health.sick
  patterns:
    - i am not sick
    - i'm healthy
    - i feel healthy
    - my health is good
    - i'm in good health
    - i am fit and well
    - i never get sick
    - the doctor said i'm fine
    - my test came back clear
    - body dey kampe
    - i'm not ill
    - i feel fit
    - i was discharged from hospital
    - my checkup went well
  replies:
    - That's good news. Health is easy to overlook until it goes missing.
    - Glad to hear it. Long may it last!
    - Wonderful. That's the thing everything else stands on.

- id: health.headache
  patterns:
    - i have a headache
    - my head hurts
    - my head is pounding
    - i have a migraine
    - head dey pain me
    - my head is aching
    - i've got a splitting headache
    - my head is paining
    - this headache won't go away
    - i keep getting headaches
    - i woke up with a headache
    - what can i do for a headache
    - my head is throbbing
    - reading gives me a headache
    - i have a really bad headache
    - my head hurts so much
    - headache
    - i've had a headache all day
  replies:
    - Ow, I'm sorry. Water, a bite to eat and a dim, quiet room often help. If it's sudden and severe or keeps coming back, get it checked.
    - Headaches make everything harder. Give your eyes a rest from the screen. If it's very bad or comes with fever, see a health worker today.
    - Poor head. Try some water and a lie down. If it's unusual for you or won't shift, please see someone.

- id: health.cold
  patterns:
    - i have a cold
    - i have the flu
    - i've got a cough
    - my nose is blocked
    - i have a sore throat
    - i keep sneezing
    - i have catarrh
    - my nose is running
    - i can't stop coughing
    - i caught a cold
    - my throat hurts
    - i have cough and cold
    - i lost my voice
    - i think i have covid
    - i'm all stuffed up
    - i have a really bad cold
    - i think i'm getting a cold
    - i've been coughing all night
    - i'm down with flu
  replies:
    - Ugh, that's miserable. Warm drinks and rest are your friends. See someone if it drags on or breathing gets hard.
    - Poor you. Be lazy on purpose and keep sipping something warm. If a high fever joins in, get it checked.
    - That's no fun at all. Rest as much as you can, and ask a pharmacist if it isn't easing in a few days.

- id: health.fever
  patterns:
    - i have a fever
    - i think i have malaria
    - my temperature is high
    - i have typhoid
    - my body is hot
    - i'm shivering and feverish
    - i have chills
    - i am down with malaria
    - fever dey worry me
    - i've had a fever since yesterday
    - i might have dengue
    - i'm burning up
    - i am having fever
    - i feel feverish
  replies:
    - I'm sorry, that feels awful. Fever has many causes, so get seen at a clinic today rather than guessing. Keep drinking water.
    - Poor you. Please have a health worker check you soon, especially where malaria is common. Rest and drink plenty meanwhile.
    - That really knocks you flat. Tell someone at home and get proper care. With confusion, a stiff neck or fits, go at once.

- id: health.stomach
  patterns:
    - my stomach hurts
    - i have a stomach ache
    - i feel nauseous
    - i've been vomiting
    - i have diarrhoea
    - belle dey pain me
    - i have a running stomach
    - i think i have food poisoning
    - i feel like throwing up
    - my tummy is upset
    - i have loose motions
    - i feel queasy
    - my ulcer is acting up
    - i have heartburn
    - i'm constipated
    - i feel bloated
    - my stomach hurts so bad
    - i have stomach pain
    - i threw up this morning
    - my stomach is upset
  replies:
    - Oh, that's miserable. Take small sips of clean water. If the pain's severe, there's blood or nothing stays down, get care quickly.
    - Poor you. A bad stomach takes over everything. Keep drinking, eat plainly, and see a health worker if it doesn't settle soon.
    - I'm sorry. Go gently with food and keep your fluids up. A pharmacist or nurse is worth asking if it carries on.

- id: health.aches
  patterns:
    - my back hurts
    - my legs are sore
    - i have body pain
    - my neck is stiff from sitting
    - my knee hurts
    - my feet are killing me
    - body dey pain me
    - i'm aching all over
    - my shoulder is painful
    - i am in pain
    - my muscles are sore
    - i have waist pain
    - my joints ache
    - i'm sore from the gym
    - my arm hurts
    - my leg is paining
    - my feet hurt from walking all day
    - my back is killing me
    - i have back pain
    - my legs hurt so much
    - everything hurts
  replies:
    - Ouch. Pain wears you out. Ease off for now, and get it looked at if it's severe or doesn't improve.
    - I'm sorry, that makes everything a chore. Rest and a change of position may help. If it lingers, see a health worker.
    - That sounds sore. Don't push through it, and have it checked if it's sharp, swollen or getting worse.

- id: health.injury
  patterns:
    - i hurt my ankle
    - i twisted my ankle
    - i cut my finger while cooking
    - i fell and bruised my knee
    - i sprained my wrist
    - i broke my arm
    - i stubbed my toe
    - i got injured playing football
    - i burnt my hand on the pot
    - i pulled a muscle
    - my leg is in a cast
    - i injured my knee
    - i slipped and fell
    - i wound for leg
  replies:
    - Ouch! I winced, and I haven't even got a face. Has someone had a look at it?
    - Oh no, that sounds painful. Have you had it seen to?
    - Ow, poor you. Has it been looked at?
  followUp:
    yes:
      - Good. Now the hard part, which is resting it for as long as they said.
    no:
      - If it's deep, badly swollen or you can't use it, get to a clinic today. Otherwise keep it clean and rest it.
    other:
      - Go easy on it, and get help if the pain or swelling grows.

- id: health.tooth
  patterns:
    - i have a toothache
    - my tooth hurts
    - i'm going to the dentist
    - my gums are swollen
    - teeth dey pain me
    - i had a tooth removed
    - my wisdom tooth is painful
    - i have a cavity
    - i'm scared of the dentist
    - i broke a tooth
    - my teeth are sensitive
    - i need a filling
    - my braces hurt
    - i have a dental appointment
  replies:
    - Teeth cause a ridiculous amount of misery for their size. A dentist is the real answer, and sooner is usually easier.
    - Oh, you have my sympathy. Stick to soft food if it's sore, and get seen quickly if your face swells or you get a fever.
    - Nobody enjoys tooth business. Tell the dentist exactly how you feel, nerves included. They've heard it all.

- id: health.dizzy
  patterns:
    - i feel dizzy
    - i'm lightheaded
    - my head is spinning
    - i feel faint
    - eye dey turn me
    - i feel shaky and weak
    - i get dizzy when i stand
    - i feel giddy
    - the room is spinning
    - i have vertigo
    - i feel woozy
    - i'm unsteady on my feet
    - i feel weak
    - i nearly fainted
  replies:
    - Sit or lie down right now, and sip some water. Tell someone near you, and get medical help if it doesn't pass quickly.
    - That's a horrible feeling. Stay seated and don't drive or climb. If it's sudden, severe or keeps returning, see a health worker today.
    - Please sit down first. If there's chest pain, trouble speaking or weakness on one side, get emergency help at once.

- id: health.period
  patterns:
    - i have period cramps
    - i'm on my period
    - my period is painful
    - i have menstrual pain
    - cramps are killing me
    - it's that time of the month
    - i have pms
    - my period started today
    - period pain is the worst
    - my cramps are so bad
    - i feel awful on my period
    - what helps with cramps
    - my menses are painful
    - i hate periods
  replies:
    - Oh, that's rough. Something warm on your belly and a slower day can help. If it stops you doing normal things, tell a nurse.
    - My sympathies. You're allowed to do the minimum today. Warmth and gentle movement help some people.
    - That's a lot to put up with while carrying on as normal. Very bad pain is worth taking to a clinic, you needn't just bear it.

- id: health.eyes
  patterns:
    - my eyes hurt
    - my eyes are tired
    - i think i need glasses
    - i can't see the board clearly
    - my eyes are itchy
    - the screen hurts my eyes
    - i have eye strain
    - my eyes are red
    - my eyesight is getting worse
    - my ear hurts
    - i have an earache
    - my ears are ringing
    - my eyes keep watering
    - i can't hear well
  replies:
    - That's uncomfortable, and eyes and ears are worth being fussy about. Have it checked if it doesn't settle, or today if it came on suddenly.
    - I'm sorry. Give them a rest, and don't put anything in them unless a health worker says so.
    - That's wearing. A quick check at a clinic could save you a lot of bother.

- id: health.skin
  patterns:
    - i have pimples
    - how do i get rid of acne
    - i have a rash
    - my skin is itchy
    - i have allergies
    - my face is breaking out
    - i have eczema
    - i have dandruff
    - my skin is so dry
    - i have hay fever
    - how do i get clear skin
    - i have dark spots
    - my allergies are acting up
  replies:
    - That's annoying, and very common. Go gently, skip the harsh home remedies, and ask a pharmacist what suits you.
    - Bodies do pick their moments. Notice what seems to set it off, and show a health worker if it spreads or stays.
    - I'm sorry, that sort of thing nags at you all day. A pharmacist is a good, cheap first stop.

- id: health.medicine
  patterns:
    - what medicine should i take
    - which drug is good for this
    - how many tablets should i take
    - can you diagnose me
    - what is wrong with my body
    - should i take antibiotics
    - can i take paracetamol
    - what do my symptoms mean
    - i need medical advice
    - is this drug safe
    - should i see a doctor
    - can i stop my medication
    - do herbal remedies work
    - what is the dose
    - i forgot to take my medicine
  replies:
    - That needs someone trained who can ask the right questions. A pharmacist or nurse is the one to go to, and soon if you're worried.
    - I'd only be guessing, and your health deserves better. Ask a pharmacist or doctor, and tell them everything you're taking.
    - I can't judge symptoms or medicines. If it's bothering you enough to ask, it's worth asking a health worker.

- id: health.hospital
  patterns:
    - i am in the hospital
    - i'm going to see the doctor
    - i have a doctor's appointment
    - i am having surgery soon
    - i'm waiting for my medical test results
    - i was admitted to hospital
    - i'm at the clinic
    - i just had an operation
    - i have to do a blood test
    - i dey hospital
    - i'm scared about my surgery
    - i went to the doctor today
    - i am recovering from surgery
    - i have a scan tomorrow
  replies:
    - Medical things come with so much waiting and wondering. How are you feeling about it?
    - I hope they take good care of you. How are you holding up?
    - That can be an anxious business. How are you doing?
  followUp:
    choices:
      - keywords: [scared, nervous, worried, afraid, anxious, bad]
        replies:
          - That's very natural. Write your questions down, and ask them to explain anything twice. Have someone with you if you can.
      - keywords: [fine, okay, good, better]
        replies:
          - I'm glad. I hope it all goes smoothly from here.
    other:
      - Take it one step at a time. I hope the news is good and the queue is short.

- id: health.chronic
  patterns:
    - i have diabetes
    - i have asthma
    - i have high blood pressure
    - i live with sickle cell
    - i have a chronic illness
    - i have epilepsy
    - i live with chronic pain
    - i have arthritis
    - i am living with hiv
    - i have a disability
    - i use a wheelchair
    - i have a heart condition
    - i am diabetic
    - i have a long term condition
  replies:
    - Thanks for telling me. That's something extra to manage every day, often unseen. How have you been lately?
    - That must take planning that other people never think about. How are things at the moment?
    - You'll know far more about that than I do. How's it been recently?
  followUp:
    choices:
      - keywords: [good, fine, okay, well, better]
        replies:
          - I'm glad. Good stretches deserve enjoying.
      - keywords: [bad, hard, worse, tough, tired]
        replies:
          - I'm sorry. Do tell whoever looks after your care, and go easy on yourself meanwhile.
    other:
      - I appreciate you sharing it. Grumble about it here whenever you like, or talk about anything but.

- id: health.diagnosis
  patterns:
    - i have cancer
    - i was just diagnosed with something serious
    - the doctor gave me bad news
    - i'm going through chemo
    - they found a tumour
    - my test came back positive
    - i have a serious illness
    - i found a lump
    - i'm scared i have a disease
    - my kidneys are failing
    - i got a scary diagnosis
    - i am worried about my health
    - my illness is getting worse
    - i might be seriously ill
  replies:
    - I'm so sorry. That's a frightening thing to have on your mind. Is someone going through it with you?
    - That's a lot to face, and any way you feel about it is all right. Do you have someone beside you in this?
    - Oh, that's heavy. Thank you for telling me. Does anyone close to you know?
  followUp:
    yes:
      - I'm glad. Take them along to see the doctor if you can. Two people remember more than one.
    no:
      - Please tell one person, and take your questions to a doctor soon. It's too much to hold alone.
    other:
      - One day and one appointment at a time. Ask the doctors everything you want to know.

- id: health.mind
  patterns:
    - i have adhd
    - i am autistic
    - i have bipolar disorder
    - i have ocd
    - i have dyslexia
    - i have ptsd
    - i'm seeing a therapist
    - i started counselling
    - i am on antidepressants
    - should i see a therapist
    - i think i need therapy
    - i have a mental illness
    - i can't afford therapy
    - how do i look after my mental health
  replies:
    - Thanks for trusting me with that. Minds differ, and the right support makes a real difference. How have things been lately?
    - I'm glad you feel able to bring it up. A clinic or school counsellor is a good ally, and sometimes free. How are you doing these days?
    - That's nothing to be ashamed of, and it's worth proper support. How's it been going?
  followUp:
    choices:
      - keywords: [good, fine, okay, better, well]
        replies:
          - That's good to hear. Keep up whatever's working.
      - keywords: [bad, hard, worse, tough, struggling]
        replies:
          - I'm sorry. Please tell a health worker or someone you trust just how hard it's been.
    other:
      - Thank you for telling me. Sleep, routine and one person who understands are worth a great deal.

- id: health.exercise
  patterns:
    - i went to the gym
    - i just worked out
    - i like working out
    - i'm going to the gym
    - i exercise every day
    - i lift weights
    - i did push ups today
    - i do yoga
    - i started exercising
    - i just finished my workout
    - i love the gym
    - i do home workouts
    - it was leg day
    - i'm into fitness
    - i just got back from the gym
    - i'm at the gym
    - i go to the gym a lot
    - i worked out this morning
    - i like to exercise
    - i do zumba
    - i'm going to the gym later
    - just finished at the gym
    - i work out every morning
  replies:
    - Good for you! Your future self is grateful, even if your legs aren't. What keeps you going?
    - That's more than I've moved in my whole life. What do you like about it?
    - Strong work. What gets you to turn up?
  followUp:
    other:
      - That's as good a reason as any. Turning up regularly is the whole secret.

- id: health.getFit
  repeatable: true
  patterns:
    - how do i get fit
    - i want to start exercising
    - i need to work out more
    - how can i exercise at home
    - i'm out of shape
    - how do i build muscle
    - i never exercise
    - give me a workout
    - how do i stay healthy
    - i want a six pack
    - i can't afford a gym
    - i hate exercise
    - health tips
    - i want to be healthier
  replies:
    - Start with a brisk twenty minute walk most days. It's free, and it counts.
    - Try a few squats, push ups against a wall and a short plank. Stop while it's still easy, and add a little each week.
    - The best exercise is the one you'll repeat. Dancing in your room qualifies.
    - Move daily, sleep enough, drink water and eat some vegetables. Dull, I know, but it works.

- id: health.weight
  patterns:
    - i want to lose weight
    - how do i lose belly fat
    - i'm on a diet
    - i have gained weight
    - how can i gain weight
    - i am trying to eat healthy
    - what is a healthy diet
    - i'm overweight
    - i eat too much junk
    - how do i stop overeating
    - i want to slim down
    - i'm cutting out sugar
    - i need to eat better
    - dieting is hard
    - i want to lose 10 kg
    - i need to lose a few pounds
    - i'm trying to lose some weight
    - how can i reduce my weight
  replies:
    - Slow and kind works better than strict. Regular meals, more beans and vegetables, and water for most drinks is a solid start.
    - Change one habit at a time, and skip anything sold as a miracle. A nurse can tell you what's right for your body.
    - Ordinary home food and a daily walk do more than most fancy plans. One off day doesn't undo anything.

- id: health.quitHabit
  patterns:
    - i want to quit smoking
    - i drink too much
    - how do i stop drinking
    - i'm trying to stop smoking
    - i have an addiction
    - i smoke too much
    - i am addicted to weed
    - i relapsed
    - i want to get sober
    - i can't stop vaping
    - i'm addicted to porn
    - how do i beat addiction
    - i want to stop taking drugs
    - i'm trying to stay clean
  replies:
    - Saying it plainly takes courage, and most people need several tries. Does anyone know you're working on it?
    - That's a hard fight and a worthwhile one. Have you got anyone in your corner?
    - Wanting to change is a real start. Is someone helping you with it?
  followUp:
    yes:
      - Good. Call them when the urge comes, before rather than after. A health worker can make stopping safer too.
    no:
      - Tell one person, and talk to a health worker, since some things aren't safe to stop suddenly. It's much easier with help.
    other:
      - Notice when the urge comes and plan something else for that moment. A health worker can help you do it safely.

- id: health.drinking
  patterns:
    - i am drunk
    - i'm having a beer
    - i have a hangover
    - i'm tipsy
    - i drank too much last night
    - i'm drinking wine
    - i am hungover
    - we are going for drinks
    - i don high
    - i had a few drinks
    - i like beer
    - i'm at the bar
    - i'm wasted
    - i am high
  replies:
    - Water is your best friend in this story. Some food too, and no driving.
    - Go easy on yourself, and drink some water. Important messages can wait for a clear head.
    - I'll stick to electricity, myself. Keep water handy and let someone else do the driving.

- id: health.relativeSick
  patterns:
    - my mum is sick
    - my dad is in hospital
    - my mother is not well
    - my child is sick
    - my grandma is very ill
    - my friend is in the hospital
    - my father has cancer
    - my sister is having surgery
    - my wife is unwell
    - my brother is ill
    - my mama no well
    - i'm caring for my sick parent
    - my baby has a cold
    - my husband is sick
    - i'm worried about my mom's health
    - my grandpa has dementia
    - i'm worried sick about my mum
    - my mom is in the hospital
    - my dad is really sick
    - my grandmother is in hospital
  replies:
    - Oh, I'm sorry. It's so hard when someone you love is unwell. Are they getting care?
    - That's a real worry to carry around. Is a doctor or nurse looking after them?
    - I'm sorry. You must be thinking about it all the time. Have they been seen by someone?
  followUp:
    yes:
      - text: That's good. And how are you holding up?
        followUp:
          choices:
            - keywords: [fine, okay, good]
              replies:
                - I'm glad. Remember to eat and sleep too, they need you in one piece.
          other:
            - Worrying is tiring work. Let someone share the load, and know that just being around helps them.
    no:
      - If it's serious or getting worse, please get them to a clinic soon, and sooner for a child or an older person.
    other:
      - I hope they're more comfortable soon. Look after yourself as well.

- id: health.thirsty
  patterns:
    - i'm thirsty
    - i am so thirsty
    - i need water
    - my mouth is dry
    - i'm parched
    - i need a drink of water
    - i'm dehydrated
    - i don't drink enough water
    - i want something cold to drink
    - i forgot to drink water today
    - i'm dying of thirst
    - i could use a cold drink
    - my throat is dry
    - i wan drink water
  replies:
    - That's one of the few problems with a quick answer. Go and get some water, I'll wait.
    - Water break! Have a glass now and keep another beside you.
    - Your body's asking nicely. Get a drink before it asks with a headache.

- id: health.childUnwell
  patterns:
    - my son has a fever
    - my daughter is vomiting
    - my baby has a temperature
    - my child has diarrhoea
    - my kid has a bad cough
    - my toddler has a rash
    - my pikin no well
    - my baby is hot
    - my child has malaria
    - my little one is ill
    - my son is not feeling well
    - my baby won't feed
    - my daughter has a fever
    - my kids are sick
  replies:
    - Oh, poor little one, and poor you. Children can change quickly, so have a health worker see them today. Keep offering drinks or feeds.
    - That's so worrying. Please get them checked today, and go at once if they're very drowsy, breathing fast or not drinking.
    - I'm sorry. You know your child, so trust your worry and go to a clinic. Nobody will think you're fussing.

- id: health.relativeHabit
  patterns:
    - my dad drinks too much
    - my husband is an alcoholic
    - my brother is on drugs
    - my mum drinks a lot
    - my friend is addicted
    - my boyfriend smokes too much
    - my father comes home drunk
    - my son is taking drugs
    - my husband gambles our money
    - my sister has a drinking problem
    - how do i help someone with addiction
    - my dad won't stop smoking
    - my friend is always high
    - my brother is addicted to betting
  replies:
    - That's hard to live beside. You didn't cause it, and you can't fix it for them. Is there someone you can talk to about it?
    - I'm sorry. It's painful watching someone you care about do that. Does anyone else know?
    - That puts a lot on you. Your own safety and peace matter too. Have you got any support?
  followUp:
    yes:
      - Good. If you do raise it with them, choose a calm, sober moment, and have that person near.
    no:
      - Try a relative, health worker or faith leader. And if you ever feel unsafe, leave first and explain later.
    other:
      - Look after yourself in all this. A health worker can advise families too.

- id: health.accident
  patterns:
    - i was in a car accident last week
    - i had a bike accident yesterday
    - i had a small accident
    - someone hit my car
    - i fell off my bike
    - i crashed my car but i'm okay
    - i nearly had an accident
    - i almost got hit by a car
    - i survived an accident
    - i had a minor crash
    - i saw an accident today
    - our bus had an accident last month
    - i had a near miss on the road
    - i'm recovering from an accident
  replies:
    - That must have been frightening. Are you all right?
    - Oh no. Those things shake you for days. How are you now?
    - What a scare. Are you okay?
  followUp:
    yes:
      - I'm so glad. It's normal to feel shaky for a while, so take it slowly.
    choices:
      - keywords: [fine, okay, better, good]
        replies:
          - I'm so glad. It's normal to feel shaky for a while, so take it slowly.
    no:
      - Then please see a health worker today, and have someone stay with you.
    other:
      - Go gently. If any pain or dizziness turns up, get it checked straight away.

- id: health.sunburn
  patterns:
    - i got sunburned
    - i have a sunburn
    - i am sunburnt
    - the sun burnt my shoulders
    - i stayed in the sun too long
    - my skin is peeling from the sun
    - i forgot sunscreen
    - i caught the sun
    - my sunburn hurts
    - how do i soothe sunburn
  replies:
    - Ouch. Shade, cool water and plenty to drink usually help. If it blisters or you feel feverish, see a health worker.
    - That stings. Keep it cool and covered, and get it looked at if you feel dizzy or it blisters.
    - Poor you. Stay out of the sun while it heals, and ask a pharmacist if it gets worse.

- id: health.recovering
  patterns:
    - he is getting better
    - she is recovering
    - he is out of hospital
    - she is home from the hospital
    - the operation went well
    - the doctor says he will be fine
    - my results came back clear
    - the fever has gone
    - she is on the mend
  replies:
    - That's a relief to hear. I hope it keeps going the right way.
    - I'm so glad. Recovery takes patience, so go gently.
    - Good news indeed. You can let out that breath now.

- id: health.hair
  patterns:
    - i am losing my hair
    - my hair is thinning
    - my hairline is receding
    - my hair keeps breaking
    - my hair will not grow
    - how do i stop hair loss
    - i am going bald
    - my hair is falling out
    - my hair is going grey
    - i have a bald patch
    - my hair comes out in the comb
    - my edges are thinning
  replies:
    - That can really knock your confidence, and it's very common. If it's sudden or patchy, ask a health worker.
    - Hair troubles feel bigger than people admit. A pharmacist can advise, and be wary of miracle cures.
    - You probably notice it far more than anyone else does. If it worries you, it's a fair thing to take to a clinic.
