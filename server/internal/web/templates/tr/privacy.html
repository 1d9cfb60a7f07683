{{define "title"}}Gizlilik{{end}}
{{define "content"}}
	<h1>Gizlilik ve aydınlatma metni</h1>
	<p>Gangway, veri sorumlusu {{template "operator" .}} tarafından işletilir. İletişim: {{template "contact" .}}.</p>
	<section class="card">
		<h2>Kısaca</h2>
		<ul>
			<li>Reklam ve izleme yoktur; verilerinizi satmayız. Bu sayfalar çerez kullanmaz.
			<li>Uygulama sesinizi hiçbir yere göndermez.
			<li>İstediğiniz zaman verilerinizi dışa aktarabilir veya hesabınızı silebilirsiniz.
		</ul>
	</section>

	<h2>Neyi, neden ve ne kadar süre saklıyoruz?</h2>
	<section>
		<h3>Hesabınız</h3>
		<p>E-posta adresiniz, kayıt tarihiniz, Google ile kaydolduysanız Google hesap numaranız ve girdiğiniz adlar. Ayrıca ayarlarınız: diller, seviyeler, çalışma alanı, pozisyon, hatırlatma saati ve çalışma planınızın hedefi, tarihleri ve günlük süresi. Bunlar giriş yapabilmeniz ve doğru kursları görmeniz için gerekir.</p>
		<p><b>Hesabınızı silene kadar saklanır.</b></p>
	</section>
	<section>
		<h3>Çalışmalarınız</h3>
		<p>Ders ilerlemeniz ve hatalarınız, puanlarınız, tekrar kartlarınız, favorileriniz, kendi ifadeleriniz ve yazdığınız mülakat yanıtları. Ayrıca çalıştığınız gün ve saatler ile telefonunuzun saat dilimi farkı. Böylece seriniz ve tekrarlarınız her telefonda doğru kalır.</p>
		<p><b>Hesabınızı silene kadar saklanır.</b></p>
	</section>
	<section>
		<h3>Sınavlar ve sertifikalar</h3>
		<p>Sınavları puanlamak ve sertifikayı doğru tarihle vermek için size çıkan sorular, yanıtlarınız, yanıt zamanları, sonuçlarınız ve telefonunuzun saat dilimi farkı. Sınavlar otomatik puanlanır. Sertifika kodunu bilen herkes sertifikadaki adı, dili, seviyeyi veya pozisyonu ve tarihi görebilir. Bu sitede adla sertifika aranamaz.</p>
		<p><b>Hesabınızı silene kadar saklanır.</b> Sonrasında kod iptal edilmiş görünür ve adınız silinir.</p>
	</section>
	<section>
		<h3>Satın almalar</h3>
		<p>Satın almaya başladığınız, satın aldığınız veya size tanımlanan paketler; fiyatı, tarihleri, durumu ve ödemenin işlem numarası. Bunlar paketinizi açmak ve muhasebe kaydı tutmak için gerekir. Kart bilgileriniz Gangway’e ulaşmaz.</p>
		<p><b>Ödeme kayıtları hesabınız silindikten sonra da kalır;</b> adınız, adresiniz ve hesap numaranız bu kayıtlarda yer almaz. Bir acente henüz hesabınız yokken size paket tanımlarsa, bize verdiği adresi siz giriş yapana kadar, en fazla bir yıl saklarız.</p>
	</section>
	<section>
		<h3>Sorun bildirimleri</h3>
		<p>Dersleri düzeltebilmemiz için bildirdiğiniz içerik, nedeni, notunuz, açıklama diliniz ve bildirim zamanı. Editörler bildirimi kimin gönderdiğini görmez.</p>
		<p><b>Bildirim kapatılana</b> ya da hesabınızı silene kadar saklanır.</p>
	</section>
	<section>
		<h3>Giriş ve güvenlik</h3>
		<p>Kod tahminini ve kötüye kullanımı önlemek için kodun gönderildiği adres ile kodun ve IP adresinizin tek yönlü özeti. Sunucu ayrıca istekleri belleğinde IP adresine göre sayar.</p>
		<p><b>Kod istekleri 1 saat, yanlış denemeler 24 saat saklanır.</b> Telefondaki oturum, çıkış yaptığınızda ya da en fazla 270 gün kullanılmadığında sona erer.</p>
	</section>
	<section>
		<h3>Sunucu kayıtları ve yedekler</h3>
		<p>Arızaları bulmak için her isteğin zamanını, türünü ve sonucunu hesap numaranızla birlikte kaydederiz; içeriğini kaydetmeyiz. Gangway’in önündeki web sunucuları IP adresinizi kaydedebilir.</p>
		<p><b>Silinen veriler, yedekler ve kayıtlar yenilenene kadar bunlarda kalır.</b> Bir yedek geri yüklendiğinde hesap geri gelmesin diye, silinen hesabın rastgele numarasını saklarız.</p>
	</section>

	<h2>Telefonunuzda</h2>
	<p>Uygulama, internetsiz çalışabilmek için ilerlemenizi, indirdiklerinizi ve kaydettiğiniz mülakat yanıtlarını telefonda tutar. Yedeklemeyi açtıysanız iPhone bu dosyaları kendi yedeğine dahil eder. Uygulama, mikrofonu yalnızca siz bir konuşma alıştırması başlattığınızda kullanır. Ses kayıtlarını hiçbir yere göndermez; konuşma tanıma telefonda çalışır. Ses kaydı olmayan metinleri telefonunuzun kendi seslendirme hizmeti okur.</p>

	<h2>Verileri başka kimler işler?</h2>
	<p>Barındırma ve e-posta sağlayıcılarımız verileri bizim adımıza işler; bu sağlayıcılar yurt dışında olabilir. Ödemenizi ödeme kuruluşu kendi gizlilik koşullarına göre alır. Google ile devam ederseniz Google, Gangway’e giriş yaptığınızı öğrenir. Resmî makamlara yalnızca yasa gerektirdiğinde veri veririz.</p>

	<h2>Hukuki sebep</h2>
	<p>Bu verileri uygulama ve bu sayfalar üzerinden, elektronik ortamda toplarız. Hesap, çalışma, sınav ve satın alma verilerini sizinle aramızdaki sözleşmeyi yerine getirmek için işler; ödeme kayıtlarını yasal yükümlülüklerimiz gereği saklarız. Bildirimler, güvenlik verileri ve sunucu kayıtları, doğru ve güvenli bir hizmet sunmaktaki meşru menfaatimize dayanır.</p>

	<h2>Haklarınız</h2>
	<p>6698 sayılı Kişisel Verilerin Korunması Kanunu (KVKK) ve geçerli olduğu yerlerde GDPR uyarınca şunları yapabilirsiniz:</p>
	<ul>
		<li><b>Kopyasını almak:</b> uygulamada Ayarlar’dan “Verilerimi dışa aktar”ı seçin.
		<li><b>Düzeltmek:</b> Ayarlar’ı kullanın; adresiniz veya verilmiş bir sertifika için bize yazın.
		<li><b>Silmek:</b> Ayarlar’dan ya da <a href="{{.GetPageURL "delete-account"}}">bu siteden</a>.
		<li><b>Bilgi istemek veya itiraz etmek:</b> verilerinizi kimin, nasıl işlediğini öğrenebilir, işlemenin kısıtlanmasını isteyebilir, işlemeye veya otomatik bir sonuca itiraz edebilir, hukuka aykırı işlemeden doğan zararın giderilmesini isteyebilirsiniz. {{template "contact" .}} adresine yazın; 30 gün içinde yanıtlarız.
		<li><b>Şikâyette bulunmak:</b> Kişisel Verileri Koruma Kurumuna veya yaşadığınız ülkenin yetkili kurumuna başvurabilirsiniz.
	</ul>
{{end}}
