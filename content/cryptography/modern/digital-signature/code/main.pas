// Podpis cyfrowy RSA z ćwiczebną funkcją skrótu, tylko do nauki.
// Wejście: n e d, dokument, liczba weryfikacji i pary: dokument, podpis.
// Wyjście: skrót i podpis, a potem TAK albo NIE dla każdej weryfikacji.
program Main;

{$mode objfpc}{$H+}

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

// Skrót ćwiczebny: łatwo znaleźć dla niego kolizję.
function ComputeDigest(const Document: string; N: Int64): Int64;
var
  Character: Char;
begin
  Result := 1;
  for Character in Document do
    Result := (256 * Result + Ord(Character)) mod N;
end;

function SignDocument(const Document: string; N, D: Int64): Int64;
begin
  Result := ComputePower(ComputeDigest(Document, N), D, N);
end;

function VerifySignature(const Document: string;
  Signature, N, E: Int64): Boolean;
begin
  // Bez tego warunku pasowałby także podpis powiększony o N.
  if (Signature < 0) or (Signature >= N) then
    Exit(False);
  Result := ComputePower(Signature, E, N) = ComputeDigest(Document, N);
end;

var
  N, E, D, Signature: Int64;
  Document, Received: string;
  Count, I: Integer;
begin
  ReadLn(N, E, D);
  ReadLn(Document);
  WriteLn(ComputeDigest(Document, N), ' ', SignDocument(Document, N, D));
  ReadLn(Count);
  for I := 1 to Count do
  begin
    ReadLn(Received);
    ReadLn(Signature);
    if VerifySignature(Received, Signature, N, E) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.
