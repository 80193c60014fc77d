// Algorytm RSA bez dopełnienia, tylko do nauki.
// Wejście: p, q, e, liczba wiadomości, a potem wiadomości.
// Wyjście: n i d, potem szyfrogramy z odczytanymi wiadomościami, albo BRAK.
program Main;

{$mode objfpc}{$H+}

type
  TRsaKey = record
    Modulus, Exponent: Int64;
  end;

// Rozszerzony algorytm Euklidesa. Zwraca 0, gdy odwrotność nie istnieje.
function ComputeInverse(Value, Modulus: Int64): Int64;
var
  A, B, U, NextU, Remainder, Coefficient: Int64;
begin
  A := Value;
  B := Modulus;
  U := 1;
  NextU := 0;
  while B <> 0 do
  begin
    Remainder := A mod B;
    Coefficient := U - A div B * NextU;
    A := B;
    B := Remainder;
    U := NextU;
    NextU := Coefficient;
  end;
  if A <> 1 then
    Exit(0);
  Result := (U + Modulus) mod Modulus;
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

// Zwraca False, gdy E nie ma odwrotności.
function GenerateRsaKeys(P, Q, E: Int64;
  out PublicKey, PrivateKey: TRsaKey): Boolean;
begin
  PublicKey.Modulus := P * Q;
  PublicKey.Exponent := E;
  PrivateKey.Modulus := P * Q;
  PrivateKey.Exponent := ComputeInverse(E, (P - 1) * (Q - 1));
  Result := PrivateKey.Exponent <> 0;
end;

// Wiadomość musi być nieujemna i mniejsza od modułu.
function EncryptMessage(Message: Int64; const PublicKey: TRsaKey): Int64;
begin
  Result := ComputePower(Message, PublicKey.Exponent, PublicKey.Modulus);
end;

function DecryptMessage(Ciphertext: Int64; const PrivateKey: TRsaKey): Int64;
begin
  Result := ComputePower(Ciphertext, PrivateKey.Exponent, PrivateKey.Modulus);
end;

var
  P, Q, E, Message, Ciphertext: Int64;
  PublicKey, PrivateKey: TRsaKey;
  Count, I: Integer;
begin
  Read(P, Q, E, Count);
  if not GenerateRsaKeys(P, Q, E, PublicKey, PrivateKey) then
  begin
    WriteLn('BRAK');
    Exit;
  end;
  WriteLn(PrivateKey.Modulus, ' ', PrivateKey.Exponent);
  for I := 1 to Count do
  begin
    Read(Message);
    Ciphertext := EncryptMessage(Message, PublicKey);
    WriteLn(Ciphertext, ' ', DecryptMessage(Ciphertext, PrivateKey));
  end;
end.
