# Protokół Diffiego-Hellmana: symulacja obu stron, tylko do nauki.
# Wejście: p, g, liczba wymian, a potem pary kluczy prywatnych a i b.
# Wyjście: dla każdej wymiany A, B i sekrety obu stron albo BRAK.

# Jedna strona wymiany. Z kluczy prywatnych zna tylko własny.
class DiffieHellman
  attr_reader :public_key

  def initialize(p, g, private_key)
    @p = p
    @private_key = private_key
    @public_key = g.pow(private_key, p)
  end

  def compute_secret(peer_key)
    # Potęgi liczb 0, 1 i p - 1 można zgadnąć, nie znając wykładnika.
    return nil unless peer_key.between?(2, @p - 2)

    peer_key.pow(@private_key, @p)
  end
end

def main
  p, g, count, *private_keys = $stdin.read.split.map(&:to_i)
  private_keys.each_slice(2).first(count).each do |a, b|
    alice = DiffieHellman.new(p, g, a)
    bob = DiffieHellman.new(p, g, b)
    alice_secret = alice.compute_secret(bob.public_key)
    bob_secret = bob.compute_secret(alice.public_key)
    if alice_secret && bob_secret
      puts "#{alice.public_key} #{bob.public_key} #{alice_secret} #{bob_secret}"
    else
      puts 'BRAK'
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
