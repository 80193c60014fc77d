// Kod Graya: koduje i dekoduje liczby nieujemne.
// Wejście: długość słowa n, liczba q, a potem q liczb.
// Wyjście: słowa n-bitowe, potem każda liczba zakodowana i zdekodowana.
program Main;

{$mode objfpc}{$H+}

function ToGray(Number: QWord): QWord;
begin
  // Jedynka powstaje tam, gdzie bit różni się od lewego sąsiada.
  Result := Number xor (Number shr 1);
end;

function FromGray(Code: QWord): QWord;
begin
  // Bit liczby to XOR bitów kodu od tej samej pozycji wzwyż.
  Result := 0;
  while Code > 0 do
  begin
    Result := Result xor Code;
    Code := Code shr 1;
  end;
end;

var
  N, QueryCount, I: Integer;
  Value: QWord;
begin
  Read(N, QueryCount);
  for I := 0 to (1 shl N) - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(BinStr(ToGray(I), N));
  end;
  WriteLn;
  for I := 1 to QueryCount do
  begin
    Read(Value);
    WriteLn(ToGray(Value), ' ', FromGray(Value));
  end;
end.
