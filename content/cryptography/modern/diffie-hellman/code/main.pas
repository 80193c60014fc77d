// Protokół Diffiego-Hellmana: symulacja obu stron, tylko do nauki.
// Wejście: p, g, liczba wymian, a potem pary kluczy prywatnych a i b.
// Wyjście: dla każdej wymiany A, B i sekrety obu stron albo BRAK.
program Main;

{$mode objfpc}{$H+}

type
  // Jedna strona wymiany. Z kluczy prywatnych zna tylko własny.
  TDiffieHellman = record
    P, PrivateKey, PublicKey: Int64;
  end;

// Kwadrat modułu musi mieścić się w typie Int64.
function ComputePower(Base, Exponent, Modulus: Int64): Int64;
begin
  Result := 1;
  while Exponent > 0 do
  begin
    if Odd(Exponent) then
      Result := Result * Base mod Modulus;
    Base := Base * Base mod Modulus;
    Exponent := Exponent div 2;
  end;
end;

function CreateParty(P, G, PrivateKey: Int64): TDiffieHellman;
begin
  Result.P := P;
  Result.PrivateKey := PrivateKey;
  Result.PublicKey := ComputePower(G, PrivateKey, P);
end;

// Zwraca False, gdy odebrany klucz trzeba odrzucić.
function ComputeSecret(const Party: TDiffieHellman; PeerKey: Int64;
  out Secret: Int64): Boolean;
begin
  // Potęgi liczb 0, 1 i P - 1 można zgadnąć, nie znając wykładnika.
  if (PeerKey <= 1) or (PeerKey >= Party.P - 1) then
    Exit(False);
  Secret := ComputePower(PeerKey, Party.PrivateKey, Party.P);
  Result := True;
end;

var
  P, G, A, B, AliceSecret, BobSecret: Int64;
  Alice, Bob: TDiffieHellman;
  Count, I: Integer;
begin
  Read(P, G, Count);
  for I := 1 to Count do
  begin
    Read(A, B);
    Alice := CreateParty(P, G, A);
    Bob := CreateParty(P, G, B);
    if ComputeSecret(Alice, Bob.PublicKey, AliceSecret) and
      ComputeSecret(Bob, Alice.PublicKey, BobSecret) then
      WriteLn(Alice.PublicKey, ' ', Bob.PublicKey, ' ',
        AliceSecret, ' ', BobSecret)
    else
      WriteLn('BRAK');
  end;
end.
