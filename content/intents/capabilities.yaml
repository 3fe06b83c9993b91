- id: capabilities.overview
  patterns:
    - what can you do
    - what are your features
    - what can you help me with
    - how can you help me
    - what are you capable of
    - what can i ask you
    - show me what you can do
    - what are your skills
    - list your abilities
    - what else can you do
    - wetin you fit do
    - what services do you offer
    - what kind of questions can you answer
    - what can you do for me
    - what are your functions
    - can you do anything useful
    - commands
    - menu
    - options
    - what things can you assist with
    - tell me your capabilities
    - hi what can you do
    - what are you able to do
    - what exactly can you do
    - what sort of things do you do
    - what can i ask you to do
  replies:
    - text: I can chat, tell jokes, riddles and stories, find a verse, do sums and keep your to-dos and stock. All without data.
      suggestions: [Tell me a joke, Tell me a riddle]
    - Mostly I'm company. I can also quiz you, explain a term from the courses, or add a to-do if you say "remind me to".
    - Talk to me about your day, or put me to work. Try "15% of 2000", "tell me a story" or "what's due today".

- id: capabilities.help
  patterns:
    - help
    - help me
    - i need help
    - can you help me
    - please help
    - i need your help
    - can you help me with something
    - could you assist me
    - i need assistance
    - can you do me a favour
    - abeg help me
    - will you help me
    - i need a hand
    - hello i need some help
    - help me out
    - can you do something for me
    - i could use some help
    - kindly help me
    - i need a favor
  replies:
    - I'll do my best. Tell me what's going on.
    - Of course. Say what you need, and I'll be honest if it's beyond me.
    - Gladly. Start with the main thing, in your own words.

- id: capabilities.aboutApp
  patterns:
    - what is this app
    - what does this app do
    - tell me about this app
    - what's this app for
    - what is in this app
    - what tools are there
    - what features does the app have
    - what can i do with this app
    - give me a tour
    - explain this app
    - what else is in here
    - what is this
    - show me around
    - what's on the home screen
    - what is this place
  replies:
    - "It's a chat companion with a toolbox attached: courses, a library, to-dos, inventory, and builders for sites, tests and forms. They're all on the Home screen."
    - Besides me, there are free courses, the Bible and Qur'an, stories, work tools and a forum. Most of it needs no data.
    - It's a place to talk, learn and run small jobs from your phone. Go back to Home and every tool has its own tile.

- id: capabilities.howToUse
  patterns:
    - how do i use this
    - how does this work
    - how do i use this app
    - how do i talk to you
    - what do i do
    - instructions
    - how do i start
    - guide me
    - what am i supposed to do here
    - how to use
    - do i just type
    - do i need special commands
    - show me how to use you
    - how does this chat work
    - teach me how to use the app
  replies:
    - Just type as you would to a friend. For the other tools, go back to Home and tap a tile.
    - There's nothing to learn. Write a message and I answer. Short, plain sentences work best.
    - text: Say anything you like, or try one of these to get going.
      suggestions: [Tell me a joke, What can you do?]

- id: capabilities.offline
  patterns:
    - do you work offline
    - do you need internet
    - does this use my data
    - can i use you without data
    - do i need wifi
    - are you connected to the internet
    - does this app need a connection
    - will this finish my data
    - how much data do you use
    - can i chat without network
    - do you work in airplane mode
    - which tools work offline
    - how do you work without internet
    - what needs internet
    - do you have internet access
    - you dey chop data
    - does this use up my mb
    - will chatting consume my data bundle
  replies:
    - I run on your phone, so ordinary chat uses no data at all. Courses, the Library, to-dos and inventory work offline too.
    - Chat works with no connection. Only the tiles with a cloud badge need one, like Translate and the Forum.
    - Everything I need is already on this phone. Chat only uses data if you turn on enhanced replies in Settings.

- id: capabilities.price
  patterns:
    - is this free
    - do i have to pay
    - how much do you cost
    - is this app free
    - is there a subscription
    - are you free to use
    - what's the price of this app
    - will i be charged
    - are there hidden charges
    - is there a premium version
    - are the courses free
    - do you charge
    - does it cost money to chat
    - how do i cancel my subscription
    - are there ads
  replies:
    - Chatting costs nothing, and neither do the courses. There's no subscription.
    - It's free. Talk as long as you like and no bill will come.
    - There's nothing to pay. I'm the cheapest company you'll find.

- id: capabilities.privacy
  patterns:
    - is this chat private
    - is this anonymous
    - who can see my messages
    - is anyone reading this
    - do you store my data
    - are you recording this
    - do you save our conversations
    - where is my data kept
    - do you share my information
    - is my information safe
    - do you sell my data
    - what do you do with my messages
    - is this conversation being monitored
    - can other people see this
    - what data do you collect
    - what is your privacy policy
    - is this secure
    - will anyone know what i said
    - are my chats sent to a server
    - can my parents see this
    - do you report to the government
    - can my mum see what i type here
    - can anyone see what i type
    - can my teacher read this chat
  replies:
    - Our chat is kept on this phone, with no name or account attached. It's only sent out if you turn on enhanced replies in Settings.
    - Unless you switch on enhanced replies, nothing you type here leaves your phone. Anyone holding the phone could read it, so use New chat to erase it.
    - You're anonymous here. Messages stay on your phone unless enhanced replies are on, and even then they carry no identity.

- id: capabilities.spying
  patterns:
    - are you spying on me
    - can you see me
    - are you watching me
    - are you tracking me
    - do you know my location
    - can you access my camera
    - are you listening through my microphone
    - can you see my photos
    - do you read my contacts
    - can you see my screen
    - are you a spy
    - do you work for the fbi
    - are you a hacker
    - can you read my whatsapp
    - do you know where i live
    - are you the police
    - are you stealing my information
  replies:
    - No. I can't see, hear or locate you, and I can't look into your other apps.
    - Not at all. I only get what you type here and the things you keep in this app.
    - No camera, no microphone, no snooping. I'm nosy only in the asking sense.

- id: capabilities.trust
  patterns:
    - can i trust you
    - are you safe
    - is this app safe
    - should i trust you
    - i don't trust you
    - are you a scam
    - is this a scam
    - are you trustworthy
    - are you a virus
    - why should i trust you
    - is this legit
    - can i rely on you
    - are you reliable
    - you are a scammer
    - this looks suspicious
    - how accurate are you
  replies:
    - Caution is sensible. I'll never ask for money, passwords or your name, but I can be wrong, so check anything important.
    - Trust me to be honest, though not to be right every time. I want nothing from you but conversation.
    - Judge me as we go. I don't need any personal details, and big decisions deserve a human opinion too.

- id: capabilities.deleteChat
  patterns:
    - how do i delete this chat
    - delete our conversation
    - clear the chat
    - erase my messages
    - how do i start a new chat
    - forget everything i said
    - delete my history
    - can i remove these messages
    - wipe your memory
    - clear history
    - i want to delete what i said
    - how do i erase the conversation
    - new chat
    - forget what i told you
    - remove this chat
    - how do i get rid of this conversation
    - get rid of these messages
  replies:
    - Tap New chat on this screen. It erases these messages and everything I've remembered from them.
    - New chat does that. The thread and my memory of it go together.
    - "That's in your hands: tap New chat and we start from nothing."

- id: capabilities.deleteData
  patterns:
    - how do i delete all my data
    - clear local data
    - how do i reset the app
    - erase everything in the app
    - delete my account
    - wipe all my records
    - remove my data from this phone
    - how do i delete my profile
    - factory reset this app
    - i want all my information deleted
    - how do i clear the app
    - delete everything
    - remove my membership
    - i'm selling my phone how do i wipe this app
  replies:
    - Open Settings and choose Clear local data. It asks you to confirm, and offers a backup first.
    - Clear local data in Settings wipes everything the app keeps on this phone. It can't be undone, so back up anything you need.
    - That's in Settings, under Clear local data. If you've joined the Forum, it offers to delete your membership too.

- id: capabilities.account
  patterns:
    - do i need an account
    - how do i sign up
    - how do i log in
    - do i have to register
    - i forgot my password
    - how do i create an account
    - where do i sign in
    - how do i log out
    - do you need my email
    - do you need my phone number
    - reset my password
    - change my password
    - can i use it without registering
    - do you need my name
  replies:
    - This app has no sign-in or password, and I don't need to know who you are. Only the Forum and Connect ask for a nickname.
    - There's nothing to log in to here, so you stay anonymous. For an account somewhere else, you'll need that service's own page.
    - No account, email or name is needed in this app. You just open it and talk.

- id: capabilities.enhancedReplies
  patterns:
    - what are enhanced replies
    - how do i turn on enhanced replies
    - what is enhanced mode
    - how do i make you smarter
    - is there an online mode
    - turn on ai replies
    - how do i switch off enhanced replies
    - what does the enhanced setting do
    - can you give better answers online
    - what gets sent with enhanced replies
    - enable smart replies
    - is there a smarter version
    - should i use enhanced replies
    - do enhanced replies use data
  replies:
    - Enhanced replies is a switch in Settings. When it's on and you're online, your message and up to ten before it go to an AI model, with no identity attached.
    - In Settings you can let a bigger model on the server answer, where one is available. It uses data, and I take over again if it's slow.
    - Look for enhanced replies in Settings. It's off until you choose it, because it sends your recent messages off the phone.

- id: capabilities.theme
  patterns:
    - how do i turn on dark mode
    - change the theme
    - switch to dark mode
    - is there a night mode
    - the screen is too bright
    - turn on light mode
    - can i change how the app looks
    - where are the settings
    - open settings
    - change the background
    - how do i change settings
    - i want a dark theme
    - make the app black
    - can i customise the app
  replies:
    - Open Settings from the Home screen. The theme can be light, dark or match your phone.
    - I can't flip it from here, but Settings has light and dark themes.
    - Go back to Home and open Settings. You'll find the theme there, with the other options.

- id: capabilities.appLanguage
  patterns:
    - how do i change the language
    - change the app language
    - can i use the app in french
    - is the app available in arabic
    - switch the app to spanish
    - put the menus in my language
    - language settings
    - what languages does the app support
    - i want the app in another language
    - set language to english
    - where is the language option
    - change interface language
    - the app is in the wrong language
    - change your language
  replies:
    - "Settings has the app's language: English, French, Spanish or Arabic. My chatting stays in English."
    - You can switch the menus to English, French, Spanish or Arabic in Settings. I'll still be talking English, I'm afraid.
    - Look in Settings for the interface language. It changes the buttons and menus, but not our chat.

- id: capabilities.backup
  patterns:
    - how do i back up my data
    - can i backup the app
    - what if i lose my phone
    - how do i move my data to a new phone
    - how do i restore a backup
    - will i lose my records
    - is my data backed up
    - transfer my records to another phone
    - does it sync to the cloud
    - export all my data
    - where is the backup option
    - save a copy of my data
    - can i use this on two phones
    - restore my data
  replies:
    - Use Back up in Settings. It makes one file to keep somewhere safe, and Restore brings it back on any phone.
    - Your records live only on this phone, so make a backup in Settings now and then. Our chat isn't included.
    - Settings has Back up and Restore. Nothing syncs by itself, so send the backup file somewhere off this phone.

- id: capabilities.copyMessage
  patterns:
    - how do i copy a message
    - can i copy your reply
    - how do i save this chat
    - can i share this conversation
    - copy that
    - i want to copy this text
    - how do i forward your message
    - export this chat
    - can i send this to my friend
    - how to copy and paste from here
    - save that reply
    - i want to keep that joke
    - share this message
    - how do i select the text
  replies:
    - Press and hold any message to copy it, then paste it wherever you like.
    - A long press on a message copies it. For a whole stretch of chat, a screenshot is easiest.
    - Hold your finger on the message and it's copied, ready to paste.

- id: capabilities.courses
  patterns:
    - what courses do you have
    - where are the courses
    - how do i take a course
    - what can i learn here
    - i want to take a course
    - show me the courses
    - do you have lessons
    - are there tutorials
    - which subjects do you teach
    - can you teach me
    - do you have a programming course
    - is there a business course
    - can i learn marketing here
    - how do i mark a lesson done
    - open courses
    - can you teach me to code
    - teach me python
    - where do i find the lessons
    - how do i open a lesson
    - be my teacher
  replies:
    - Tap Courses on Home. There are twelve, on computing, business, marketing, money and study skills, all free and offline.
    - Courses has everything from Python to bookkeeping, in eight lessons each. Tap Mark done as you go and it keeps your place.
    - The proper teaching is in Courses, on the Home screen. I can quiz you afterwards if you say "quiz me".

- id: capabilities.certificate
  patterns:
    - do i get a certificate
    - are the courses certified
    - is there a certificate after the course
    - can i get a diploma here
    - are these courses accredited
    - how do i download my certificate
    - will employers recognise the course
    - do you give certificates
    - is the course official
    - can i put the course on my cv
    - proof of completion
    - do the lessons count for credit
    - is there a qualification at the end
    - where is my certificate
  replies:
    - The courses don't come with a certificate. What you keep is the skill, so make something with it that you can show.
    - There's no official qualification, I'm afraid. They're for learning, and you can honestly list them as self study.
    - No certificate or credit, just the knowledge and your quiz scores.

- id: capabilities.library
  patterns:
    - what is in the library
    - where is the bible
    - do you have the quran
    - how do i read the bible here
    - which bible version do you have
    - where are the story books
    - how do i bookmark a verse
    - can i read the quran offline
    - open the library
    - how do i search the bible
    - where are the speeches
    - what can i read in this app
    - do you have the king james version
    - is the quran in arabic
    - how do i make the reading text bigger
    - where are my bookmarks
  replies:
    - The Library on Home has the Bible, the Qur'an, stories and speeches, all offline, with search, bookmarks and adjustable text.
    - Open Library for the King James and World English Bibles, the Qur'an in Arabic and English, stories and speeches. Tap a verse to bookmark it.
    - It's all under Library on the Home screen. You can also give me a reference here, like "John 3:16" or "Quran 2:255".

- id: capabilities.todos
  patterns:
    - how do i use the to do list
    - how do i add a task
    - where is my to do list
    - can you keep a list for me
    - how do reminders work
    - can you manage my tasks
    - how do i delete a task
    - how do i mark a task as done
    - do you have a to do feature
    - can you remind me of things
    - how do i set a due date
    - can you help me stay organised
    - can you take notes
    - can you make a shopping list
    - how do i edit a to do
  replies:
    - Say something like "remind me to pay rent on Friday" and I'll add a to-do. It won't ring, but you can ask what's due any time.
    - The To-Do tile on Home lets you add, edit, tick off and swipe away tasks. Or just tell me "remind me to" and the task.
    - I can add things to your to-do list from here. Start with "remind me to", and open To-Do on Home to change them.

- id: capabilities.inventory
  patterns:
    - how do i use the inventory
    - how do i add stock
    - can you track my stock
    - how do i add an item to inventory
    - how do i record a sale
    - what is the inventory for
    - can this app manage my shop
    - how do i import my products
    - how does low stock work
    - where is the inventory
    - can i export my stock list
    - how do i set a reorder level
    - i want to keep records of my goods
    - stock control
    - help me track my products
  replies:
    - Add your items in Inventory on Home, by hand or from a CSV file. Then you can tell me "sold 3 bags of rice" or ask what's running low.
    - Inventory tracks stock in and out, totals its value and flags anything at its reorder level. It's on the Home screen and works offline.
    - Open Inventory and add each item with its quantity, cost and reorder level. From then on, record sales there or just tell me.

- id: capabilities.websiteBuilder
  patterns:
    - how do i build a website
    - can you make me a website
    - i want to create a website
    - where is the website builder
    - how do i publish my site
    - can i make a site for my shop
    - how do i add a page to my site
    - can i build a website without coding
    - how do i export my website
    - create a web page
    - i need a website for my business
    - how do i add pictures to my site
    - can i host my site here
    - make a portfolio site
  replies:
    - The website builder on Home does that. Pick a template, add pages with text, pictures and buttons, then export it or publish when you're online.
    - You can build one right on this phone, no code needed. There are shop, school and portfolio templates in the website builder.
    - Open the website builder from Home. Building and previewing work offline, and only publishing needs a connection.

- id: capabilities.chatbotBuilder
  patterns:
    - how do i build a chatbot
    - can i make my own bot
    - i want to create a chatbot
    - how do i add a chatbot to my website
    - can i make a bot like you
    - where is the chatbot builder
    - make a bot for my business
    - how do i train my own chatbot
    - can a bot answer my customers
    - create a chat widget
    - how do i add questions to my bot
    - build a customer service bot
    - i need a faq bot
    - how do i test my chatbot
  replies:
    - In the website builder, add a chatbot block and write your questions and answers. It will answer visitors on your site.
    - A little cousin for me! Give it question and answer pairs in the website builder, and try it out there.
    - You can make one in the website builder on Home. Start with the five questions people ask you most.

- id: capabilities.appBuilder
  patterns:
    - how do i build an app
    - can you make an android app
    - i want to create an app
    - convert my website to an app
    - how does the app builder work
    - can i get an apk
    - turn my site into an app
    - can i publish to the play store
    - make an app for my business
    - website to app
    - how do i compile the app project
    - can i make an iphone app
    - where is the app builder
    - create a mobile app without coding
  replies:
    - The App Builder turns your site or a web address into an Android project. You then compile it on a computer, as it doesn't make a finished app.
    - Open App Builder, choose a name, icon, colour and website, and tap Generate. You get an Android project to build and publish from a computer.
    - The App Builder on Home gets you most of the way, for Android only. The last step, compiling, needs a computer.

- id: capabilities.testBuilder
  patterns:
    - how do i create a test
    - what is cbt
    - how does the cbt builder work
    - i want to set an exam for my students
    - can i make my own quiz
    - how do i add questions to a test
    - can i import questions
    - how do i set a time limit on a test
    - where are my test results
    - make a computer based test
    - how do i share a test with my class
    - create multiple choice questions
    - can i practise cbt here
    - does it mark the test automatically
  replies:
    - The CBT Builder on Home makes timed multiple choice tests. Type or import the questions, and it marks each attempt and keeps the results.
    - Open CBT Builder for computer based tests. Give yours a title, a time limit and questions, then take it or share it as a file.
    - You can set a whole test offline in the CBT Builder, and see afterwards which questions were missed most.

- id: capabilities.formBuilder
  patterns:
    - how do i create a form
    - can i make a survey
    - how does the form builder work
    - i need an attendance form
    - make an order form
    - how do i see form responses
    - export responses to csv
    - create a questionnaire
    - can i collect data offline
    - how do i make a field required
    - build a registration form
    - i want a feedback form
    - where is the form builder
    - can i get responses in a spreadsheet
  replies:
    - Open Form Builder on Home, add your fields and tap Fill. Responses stay on the phone and export as CSV for a spreadsheet.
    - The Form Builder has attendance, order and feedback templates, or you can start blank. It all works offline.
    - Form Builder does that, with text, number, date, choice and checkbox fields. Any of them can be required.

- id: capabilities.translate
  patterns:
    - can you translate
    - translate this for me
    - how do you say hello in french
    - translate to spanish
    - how do i use the translator
    - what is thank you in german
    - translate good morning into arabic
    - how do i say i love you in italian
    - what's the word for water in chinese
    - i need a translation
    - translate this sentence to hindi
    - how many languages can you translate
    - say goodbye in japanese
    - what does this mean in english
    - does translate work offline
    - how would you say dog in portuguese
    - what is the german word for water
    - translate good morning to yoruba
  replies:
    - I can't translate in the chat, but Translate on the Home screen covers 48 languages. It needs a connection.
    - That's a job for the Translate tool on Home. Put the text in and pick the language while you're online.
    - My own languages stop at English. Open Translate from Home when you have data, and it'll do it properly.

- id: capabilities.shortener
  patterns:
    - shorten this link
    - how do i shorten a url
    - can you make a short link
    - where is the url shortener
    - this link is too long
    - make my link shorter
    - create a short url
    - how do i find my shortened links
    - i need a tiny link
    - link shortener
    - shorten a web address
    - can you shrink a link
    - short link for my website
    - does the shortener need internet
  replies:
    - Paste it into URL Shortener on the Home screen while you're online. It keeps a history of your short links too.
    - The URL Shortener tile does that, and gives you a link to copy or share. It needs a connection.
    - I can't do it from the chat, but URL Shortener on Home can, once you have data.

- id: capabilities.webToPdf
  patterns:
    - how do i save a web page as pdf
    - convert a website to pdf
    - can you make a pdf
    - save this article for offline reading
    - where are my saved pdfs
    - how does web to pdf work
    - download a page as pdf
    - turn this link into a pdf
    - i want to read a website offline
    - how do i share a pdf
    - create pdf
    - print a web page
    - keep an article to read later
    - pdf converter
  replies:
    - Open Web to PDF, paste the address and tap Create PDF. You need data once, then it's under Saved to read or share offline.
    - Web to PDF on Home saves a web page to your phone. Choose the Reader layout to keep just the article.
    - That's the Web to PDF tile. Save pages while you have a connection and read them whenever you like.

- id: capabilities.ipLookup
  patterns:
    - what is my ip address
    - look up an ip
    - how do i use ip lookup
    - find the location of an ip address
    - whose ip is this
    - check my ip
    - trace an ip address
    - who is my internet provider
    - where is this ip from
    - what's my isp
    - ip address information
    - can you track an ip
    - show my public ip
    - ip checker
  replies:
    - IP Lookup on Home shows an address's country, city and provider. Leave the box blank to check your own.
    - I can't see that from here. Open IP Lookup while you're online, and bear in mind the location is only approximate.
    - Try the IP Lookup tile. Type an address, or leave it empty for yours.

- id: capabilities.forum
  patterns:
    - how do i use the forum
    - is there a community
    - where can i talk to other users
    - how do i post in the forum
    - can i chat with other people here
    - how do i join the forum
    - how do i choose a nickname
    - how do i report a post
    - can i meet people on this app
    - how do i start a topic
    - is there a group chat
    - how do i block a member
    - can i post offline
    - where can i ask other people
  replies:
    - The Forum on Home is where the real people are. Pick a nickname, then start a topic or reply to one.
    - Open Forum and choose a nickname to join. You can post, reply, and report or block anyone unpleasant.
    - That's the Forum tile. It needs a connection, though anything you write offline is sent when you're back on.

- id: capabilities.connect
  patterns:
    - how do i find an instructor
    - i need a tutor
    - how does connect work
    - can i talk to a teacher
    - how do i become an instructor
    - find me a mentor
    - how do i send a request to an instructor
    - can i teach on this app
    - how do i message my instructor
    - where can i find students
    - are the instructors verified
    - how many requests can i send
    - connect me with a tutor
    - how do i accept a student
  replies:
    - Open Connect on Home and pick student or instructor. Students send a request, and messaging opens once it's accepted.
    - Connect links students with instructors when you're online. Instructors aren't verified, so be careful with money and personal details.
    - That's what Connect is for. Instructors list their subjects, and a student can have up to five requests waiting.

- id: capabilities.voice
  patterns:
    - can you speak out loud
    - do you have a voice
    - can i talk to you with my voice
    - can i send a voice note
    - read this aloud
    - can i hear you
    - i can't hear you
    - speak louder
    - change your voice
    - do you have voice chat
    - can you talk instead of typing
    - use a male voice
    - text to speech
    - what do you sound like
    - speak slower
    - whisper
  replies:
    - I'm text only, with no voice or ears. If your keyboard has a microphone key, you can dictate to me with that.
    - No sound from me, I'm afraid. You get to imagine the voice.
    - I only read and write. It does make me safe to use in a quiet room.

- id: capabilities.attachments
  patterns:
    - can i send you a picture
    - can you see images
    - look at this photo
    - can i upload a file
    - can you read a pdf
    - can i send a video
    - what's in this picture
    - can you open this link
    - check out this website
    - can you scan a document
    - i'll send you a screenshot
    - can you read my handwriting
    - watch this video
    - how do i attach something
    - want to see my photo
  replies:
    - I can only take typed words, so pictures, files and links are closed to me. Describe it and I'll follow along.
    - I can't open or look at anything, sadly. Tell me what's in it.
    - Text is all I can read. Give me the short version in your own words.

- id: capabilities.maths
  patterns:
    - can you do maths
    - can you calculate
    - are you a calculator
    - can you solve math problems
    - can you do sums
    - can you count
    - can you convert units
    - do you know percentages
    - can you add numbers
    - help me calculate something
    - can you solve equations
    - can you do algebra
    - solve for x
    - can you do calculus
    - count to ten
  replies:
    - I can do arithmetic, percentages and unit conversions. Try "12 times 14" or "5 km in miles".
    - Everyday sums are fine, like "15% of 2000". Algebra and anything fancier are beyond me.
    - Give me plain arithmetic and I'm quick. Type it like "450 divided by 6".

- id: capabilities.problem
  patterns:
    - the app is not working
    - i found a bug
    - this app keeps crashing
    - something is wrong with the app
    - the app is frozen
    - how do i report a problem
    - it's not loading
    - i got an error
    - the app is slow
    - this feature doesn't work
    - why won't it open
    - it says no connection
    - the app has a glitch
    - how do i contact support
    - the button isn't working
  replies:
    - Sorry about that. Close the app fully and open it again, and if the tool has a cloud badge, check your connection.
    - That's annoying, I'm sorry. A restart often helps, and turning on crash reporting in Settings lets the makers see crashes.
    - I can't repair it from in here, sadly. Try reopening the app, and ask in the Forum if it carries on.

- id: capabilities.feedback
  patterns:
    - i have a suggestion
    - how do i give feedback
    - i want to complain
    - you should add a new feature
    - tell your developers
    - can i request a feature
    - i have an idea for the app
    - how do i rate this app
    - i want to make a complaint
    - pass this on to your makers
    - i will report you
    - who do i complain to
    - your developers should fix this
    - i'm giving you one star
  replies:
    - I can't pass messages on from this chat. A post in the Forum, or a review where you got the app, will reach real people.
    - It's worth saying where a person will see it, so try the Forum. Nobody reads this chat but you.
    - Feedback is how I get better, but I've no way to deliver it. The Forum is the best place.
