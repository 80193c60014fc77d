# Algorytm RSA bez dopełnienia, tylko do nauki.
# Wejście: p, q, e, liczba wiadomości, a potem wiadomości.
# Wyjście: n i d, potem szyfrogramy z odczytanymi wiadomościami, albo BRAK.

RsaKey = Struct.new(:modulus, :exponent)

# Zwraca klucz publiczny i prywatny, o ile e ma odwrotność.
def generate_rsa_keys(p, q, e)
  totient = (p - 1) * (q - 1)
  return nil unless e.gcd(totient) == 1

  [RsaKey.new(p * q, e), RsaKey.new(p * q, compute_inverse(e, totient))]
end

# Wiadomość musi być nieujemna i mniejsza od modułu.
def encrypt_message(message, public_key)
  message.pow(public_key.exponent, public_key.modulus)
end

def decrypt_message(ciphertext, private_key)
  ciphertext.pow(private_key.exponent, private_key.modulus)
end

# Rozszerzony algorytm Euklidesa dla liczb względnie pierwszych.
def compute_inverse(value, modulus)
  a = value
  b = modulus
  u = 1
  next_u = 0
  until b.zero?
    u, next_u = next_u, u - (a / b * next_u)
    a, b = b, a % b
  end
  u % modulus
end

def main
  p, q, e, count, *messages = $stdin.read.split.map(&:to_i)
  keys = generate_rsa_keys(p, q, e)
  if keys.nil?
    puts 'BRAK'
    return
  end

  public_key, private_key = keys
  puts "#{private_key.modulus} #{private_key.exponent}"
  messages.first(count).each do |message|
    ciphertext = encrypt_message(message, public_key)
    puts "#{ciphertext} #{decrypt_message(ciphertext, private_key)}"
  end
end

main if __FILE__ == $PROGRAM_NAME
