# Szyfr Vernama: xor wiadomości z niezużytymi jeszcze bajtami klucza.
# Wejście: klucz, q, a potem q wiadomości; bajty zapisane szesnastkowo.
# Wyjście: wynik dla każdej wiadomości albo BRAK, gdy klucza nie wystarcza.

class OneTimePad
  def initialize(key)
    @key = key
    @used_count = 0
  end

  # Szyfruje lub odszyfrowuje tablicę bajtów. Bez zapasu klucza zwraca nil.
  def xor_message(message)
    return nil if @used_count + message.size > @key.size

    key_segment = @key[@used_count, message.size]
    # Licznik tylko rośnie, więc żaden bajt klucza nie posłuży dwa razy.
    @used_count += message.size
    message.zip(key_segment).map { |byte, key_byte| byte ^ key_byte }
  end
end

def read_hex
  [$stdin.gets.strip].pack('H*').bytes
end

def main
  pad = OneTimePad.new(read_hex)
  message_count = $stdin.gets.to_i
  message_count.times do
    result = pad.xor_message(read_hex)
    puts result ? result.pack('C*').unpack1('H*') : 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
