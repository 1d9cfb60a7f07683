situations:
  - title:
      text: Check-in
      tr: Giriş işlemi
    image: illustrations:reception-desk
    phrases:
      - id: p1
        text: Do you have a reservation with us?
        tr: Rezervasyonunuz var mı?
        en: Have you booked a room?
      - id: p2
        text: What name is the booking under?
        tr: Rezervasyon kimin adına?
        en: Tell me the name that you booked with.
      - id: p3
        text: Could you spell your last name?
        tr: Soyadınızı harf harf kodlar mısınız?
        en: Say the letters of your family name.
      - id: p4
        text: May I see your passport or ID?
        tr: Pasaportunuzu ya da kimliğinizi alabilir miyim?
        en: Please show me a document with your photo.
      - id: p5
        text: Please fill out this form and sign here.
        tr: Lütfen bu formu doldurup şurayı imzalayın.
        en: Write your details and your signature.
      - id: p6
        text: I need a credit card for the deposit.
        tr: Depozito için kredi kartınızı rica edeyim.
        en: We hold some money on your card.
      - id: p7
        text: Here's your key card.
        tr: Buyurun, oda kartınız (anahtarınız).
        en: This opens your door.
      - id: p8
        text: Your room is on the third floor.
        tr: Odanız üçüncü katta.
        en: Go up to floor 3.
      - id: p9
        text: Your room isn't ready yet.
        tr: Odanız henüz hazır değil.
        en: We are still cleaning it.
      - id: p10
        text: Check-in starts at two o'clock.
        tr: Girişler (check-in) saat ikide başlıyor.
        en: Rooms are ready from 2:00.
      - id: p11
        text: Please have a seat in the lobby.
        tr: Lütfen lobide oturup bekleyin.
        en: You can wait on the sofas.
      - id: p12
        text: We'll bring your luggage to your room.
        tr: Bagajınızı (valizlerinizi) odanıza getireceğiz.
        en: You don't need to carry your bags.
      - id: p13
        text: How was your trip?
        tr: Yolculuğunuz nasıl geçti?
        en: Did you travel well?
  - title:
      text: Information
      tr: Bilgi vermek
    image: fluent-emoji-flat:information
    phrases:
      - id: p14
        text: Breakfast is from seven to ten.
        tr: Kahvaltı saat yedi ile on arasında.
        en: You can eat from 7:00 until 10:00 in the morning.
      - id: p15
        text: Breakfast is included.
        tr: Kahvaltı fiyata dâhil.
        en: You don't pay extra for the morning meal.
      - id: p16
        text: Here's the Wi-Fi password.
        tr: Buyurun, internet (Wi-Fi) şifresi.
        en: Use this to get online.
      - id: p17
        text: It's free for our guests.
        tr: Misafirlerimiz için ücretsiz.
        en: It costs nothing if you stay here.
      - id: p18
        text: There's an extra charge for the spa.
        tr: Spa ekstra ücretlidir.
        en: The spa isn't in the room price.
      - id: p19
        text: The pool and the gym are open until eight.
        tr: Havuz ve spor salonu sekize kadar açık.
        en: You can swim and exercise until 8:00.
      - id: p20
        text: The front desk is open all night. Just dial zero.
        tr: Resepsiyon 24 saat açık, sıfırı tuşlamanız yeterli.
        en: Call 0 at any time.
      - id: p21
        text: You can park behind the hotel.
        tr: Otopark otelin arkasında.
        en: Leave your car at the back.
      - id: p22
        text: Let me show you on the map.
        tr: Haritada göstereyim.
        en: I will point to the place.
      - id: p23
        text: It's a ten-minute walk to the center.
        tr: Şehir merkezi yürüyerek on dakika.
        en: You can get downtown on foot in ten minutes.
      - id: p24
        text: There's a pharmacy and an ATM nearby.
        tr: Yakında eczane ve bankamatik var.
        en: You can get medicine and cash close to here.
      - id: p25
        text: The bus stop is across the street.
        tr: Otobüs durağı yolun karşısında.
        en: Cross the road for the bus.
  - title:
      text: Requests
      tr: İstekler
    image: fluent-emoji-flat:bellhop-bell
    phrases:
      - id: p26
        text: Shall I call you a taxi?
        tr: Size taksi çağırayım mı?
        en: Do you want a cab?
      - id: p27
        text: I can arrange an airport transfer.
        tr: Havalimanı transferi ayarlayabilirim.
        en: I can book a car to the airport.
      - id: p28
        text: What time is your flight?
        tr: Uçağınız saat kaçta?
        en: When does your plane leave?
      - id: p29
        text: What time would you like your wake-up call?
        tr: Sizi saat kaçta uyandıralım?
        en: When should we phone you in the morning?
      - id: p30
        text: Shall I book a table for you?
        tr: Restoranda size masa ayırtayım mı?
        en: Do you want a restaurant reservation?
      - id: p31
        text: I'll have it sent to your room.
        tr: Odanıza gönderiyorum.
        en: Someone will bring it up.
      - id: p32
        text: Housekeeping will bring towels and pillows.
        tr: Kat hizmetleri havlu ve yastık getirecek.
        en: The cleaning team will come with them.
      - id: p33
        text: I can print that for you.
        tr: Çıktısını alabilirim.
        en: I can put it on paper.
      - id: p34
        text: You can leave your bags with us.
        tr: Bavullarınızı bagaj odamıza bırakabilirsiniz.
        en: We can store your luggage.
      - id: p35
        text: What's your room number, please?
        tr: Oda numaranız kaç?
        en: Which room are you staying in?
  - title:
      text: On the phone
      tr: Telefonda
    image: illustrations:desk-phone
    phrases:
      - id: p36
        text: Front desk, how may I help you?
        tr: Resepsiyon, buyurun?
        en: This is reception. What do you need?
      - id: p37
        text: Who's calling, please?
        tr: Kiminle görüşüyorum?
        en: Please tell me your name.
      - id: p38
        text: Please hold the line.
        tr: Lütfen hatta kalın.
        en: Wait, and don't hang up.
      - id: p39
        text: I'll put you through.
        tr: Sizi bağlıyorum (aktarıyorum).
        en: I will connect your call.
      - id: p40
        text: There's no answer. Can I take a message?
        tr: Cevap vermiyor. Mesajınızı (notunuzu) alayım mı?
        en: Nobody is picking up. What shall I tell them?
      - id: p41
        text: The line is bad. Could you speak up?
        tr: Ses kötü geliyor. Daha yüksek sesle konuşur musunuz?
        en: Please talk louder.
      - id: p42
        text: I'll call you back in ten minutes.
        tr: Sizi on dakika içinde geri arayacağım.
        en: I will phone you again soon.
  - title:
      text: Reservations
      tr: Rezervasyon
    image: fluent-emoji-flat:calendar
    phrases:
      - id: p43
        text: For which dates, and for how many nights?
        tr: Hangi tarihler için, kaç gece kalacaksınız?
        en: When do you arrive, and how long is your stay?
      - id: p44
        text: How many adults and children?
        tr: Kaç kişi? Kaç yetişkin, kaç çocuk?
        en: Who is coming with you?
      - id: p45
        text: Would you like a single or a double room?
        tr: Tek kişilik mi, çift kişilik oda mı istersiniz?
        en: A room for one or for two?
      - id: p46
        text: We have a room with a sea view.
        tr: Deniz manzaralı boş odamız var.
        en: One free room looks at the water.
      - id: p47
        text: The rate is ninety euros per night.
        tr: Gecelik fiyat doksan avro (euro).
        en: One night costs €90.
      - id: p48
        text: I'm sorry, we're fully booked.
        tr: Üzgünüm, doluyuz, boş odamız yok.
        en: All our rooms are taken.
      - id: p49
        text: I can't find your booking. Do you have a confirmation number?
        tr: Rezervasyonunuzu bulamıyorum. Onay numaranız var mı?
        en: I need the number from your booking email.
      - id: p50
        text: May I have your phone number and email address?
        tr: Telefon numaranızı ve e-posta adresinizi alabilir miyim?
        en: How can we contact you?
      - id: p51
        text: I've canceled your reservation.
        tr: Rezervasyonunuzu iptal ettim.
        en: The booking is removed.
      - id: p52
        text: Would you like to extend your stay?
        tr: Konaklamanızı uzatmak ister misiniz?
        en: Do you want more nights?
  - title:
      text: Problems and complaints
      tr: Sorunlar ve şikâyetler
    image: fluent-emoji-flat:wrench
    phrases:
      - id: p53
        text: What seems to be the problem?
        tr: Sorun nedir?
        en: Tell me what is wrong.
      - id: p54
        text: I apologize for the inconvenience.
        tr: Yaşadığınız aksaklık için özür dilerim.
        en: I am sorry for the trouble.
      - id: p55
        text: I'll send a technician right away.
        tr: Hemen teknik servisi (teknisyeni) gönderiyorum.
        en: Someone will come to repair it.
      - id: p56
        text: I'll have your room cleaned now.
        tr: Odanızı hemen temizletiyorum.
        en: I am sending housekeeping.
      - id: p57
        text: I can move you to another room.
        tr: Odanızı değiştirebilirim.
        en: You can have a different room.
      - id: p58
        text: I'm sorry about the noise. We'll speak to them.
        tr: Gürültü için özür dilerim. Kendilerini uyaracağız.
        en: We will ask the other guests to be quiet.
      - id: p59
        text: I'll make you a new key card.
        tr: Size yeni oda kartı çıkarayım.
        en: I will replace your key.
      - id: p60
        text: Has the problem been solved?
        tr: Sorun çözüldü mü?
        en: Is everything okay now?
      - id: p61
        text: I'll check lost and found. What does it look like?
        tr: Kayıp eşyalara bakayım. Nasıl bir şeydi?
        en: Describe it, and I will see if we have it.
  - title:
      text: Check-out and payment
      tr: Çıkış ve ödeme
    image: illustrations:card-terminal
    phrases:
      - id: p62
        text: Check-out is at eleven.
        tr: Çıkış saati on bir.
        en: Please leave the room by 11:00.
      - id: p63
        text: I can offer you a late checkout.
        tr: Size geç çıkış verebilirim.
        en: You can keep the room longer.
      - id: p64
        text: Did you enjoy your stay?
        tr: Konaklamanızdan memnun kaldınız mı?
        en: Were you happy here?
      - id: p65
        text: Did you have anything from the minibar?
        tr: Minibardan bir şey kullandınız mı?
        en: Did you take drinks or snacks in the room?
      - id: p66
        text: Here's your invoice. Please check it.
        tr: Buyurun, faturanız (hesabınız). Lütfen kontrol edin.
        en: See if this bill is right.
      - id: p67
        text: Will you pay by card or in cash?
        tr: Ödemeyi kartla mı yapacaksınız, nakit mi?
        en: How do you want to pay?
      - id: p68
        text: Please enter your PIN.
        tr: Lütfen kart şifrenizi girin.
        en: Type your secret number.
        spokenText: Please enter your pin.
      - id: p69
        text: The payment didn't go through. Do you have another card?
        tr: Ödeme geçmedi. Başka kartınız var mı?
        en: This card was declined.
      - id: p70
        text: I'll remove that charge.
        tr: O ücreti hesabınızdan siliyorum.
        en: You won't pay for that.
      - id: p71
        text: The refund will go back to your card.
        tr: Para iadesi kartınıza yapılacak.
        en: We will return the money to the same card.
      - id: p72
        text: We can exchange money here.
        tr: Burada döviz bozabiliyoruz.
        en: We change foreign cash.
  - title:
      text: On a ship
      tr: Gemide
    image: fluent-emoji-flat:passenger-ship
    phrases:
      - id: p73
        text: Welcome aboard! Here's your cruise card.
        tr: Gemimize hoş geldiniz! Buyurun, gemi kartınız.
        en: This card is your key and your way to pay.
      - id: p74
        text: We arrive in port at eight.
        tr: Limana saat sekizde varıyoruz.
        en: The ship docks at 8:00.
      - id: p75
        text: Please be back on board by four thirty.
        tr: Lütfen en geç dört buçukta gemiye dönün.
        en: Return to the ship before 4:30.
      - id: p76
        text: The ship leaves at five.
        tr: Gemi saat beşte kalkıyor.
        en: We sail at 5:00.
      - id: p77
        text: The gangway is on deck two.
        tr: Gemiden çıkış (iskele) ikinci güvertede.
        en: Go to deck 2 to get off.
      - id: p78
        text: Would you like to book an excursion?
        tr: Tura (geziye) kayıt yaptırmak ister misiniz?
        en: Do you want a tour on land?
      - id: p79
        text: Your tour meets in the lounge at nine.
        tr: Tur grubunuz dokuzda salonda toplanıyor.
        en: Find your group there at 9:00.
      - id: p80
        text: The tour is canceled because of the weather.
        tr: Tur hava nedeniyle iptal edildi.
        en: Bad weather has stopped the trip.
  - title:
      text: Privacy and urgent calls
      tr: Gizlilik ve acil çağrılar
    image: illustrations:security-guard
    phrases:
      - id: p81
        text: I'm sorry, I can't give out guest information.
        tr: Üzgünüm, misafir bilgisi ve oda numarası veremem.
        en: Names and room numbers are private.
      - id: p82
        text: I need to check your identity first.
        tr: Önce kimliğinizi doğrulamam gerekiyor.
        en: I must be sure who you are.
      - id: p83
        text: I'm calling an ambulance. Stay on the line.
        tr: Ambulans çağırıyorum. Telefonu kapatmayın.
        en: Medical help is coming. Don't hang up.
      - id: p84
        text: Is the person awake and breathing?
        tr: Bilinci açık mı, nefes alıyor mu?
        en: Does the person answer and take in air?
      - id: p85
        text: Where did you last see your child?
        tr: Çocuğunuzu en son nerede gördünüz?
        en: Tell me the last place that you were together.
  - title:
      text: Handing over
      tr: Vardiya devri
    image: fluent-emoji-flat:ledger
    phrases:
      - id: p86
        text: Is there anything I need to know?
        tr: Bilmem gereken bir şey var mı?
        en: Tell me the news from your shift.
      - id: p87
        text: We have twelve arrivals and eight departures.
        tr: On iki giriş, sekiz çıkış var.
        en: Twelve rooms check in and eight check out.
      - id: p88
        text: Is room two ten clean yet? The guest is waiting.
        tr: 210 numaralı oda temizlendi mi? Misafir bekliyor.
        en: I need to know if room 210 is ready.
      - id: p89
        text: This guest has made a complaint.
        tr: Bu misafirin şikâyeti var.
        en: This person told us about a problem.
      - id: p90
        text: I've counted the cash, and it's correct.
        tr: Kasayı saydım, tamam.
        en: The money in the drawer is right.
      - id: p91
        text: The system is down.
        tr: Sistem çöktü, çalışmıyor.
        en: The computer program has stopped.
