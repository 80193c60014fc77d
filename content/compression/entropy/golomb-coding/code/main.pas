// Kod Golomba: iloraz z dzielenia przez m unarnie, a reszta dwójkowo.
// Wejście: n i m, a potem n nieujemnych liczb całkowitych.
// Wyjście: bity, a pod nimi odczytane z nich liczby.
program Main;

{$mode objfpc}{$H+}

type
  // Reszty poniżej progu zajmują K bitów, a pozostałe K + 1.
  TGolombCode = record
    M, K, Threshold: Integer;
  end;

// Gdy M jest potęgą dwójki, powstaje kod Rice'a.
function CreateGolombCode(M: Integer): TGolombCode;
begin
  Result.M := M;
  // Numer najstarszej jedynki to logarytm dwójkowy zaokrąglony w dół.
  Result.K := BsrDWord(M);
  Result.Threshold := (1 shl (Result.K + 1)) - M;
end;

function EncodeValue(const Code: TGolombCode; Value: Integer): string;
var
  Remainder: Integer;
begin
  Result := StringOfChar('1', Value div Code.M) + '0';
  Remainder := Value mod Code.M;
  if Remainder < Code.Threshold then
    Result := Result + BinStr(Remainder, Code.K)
  else
    Result := Result + BinStr(Remainder + Code.Threshold, Code.K + 1);
end;

// Czyta słowo zaczynające się na pozycji Position i przesuwa ją za nie.
function DecodeValue(const Code: TGolombCode; const Bits: string;
  var Position: Integer): Integer;

  function ReadBits(Width: Integer): Integer;
  var
    I: Integer;
  begin
    Result := 0;
    for I := Position to Position + Width - 1 do
      Result := 2 * Result + Ord(Bits[I] = '1');
    Inc(Position, Width);
  end;

var
  Quotient, Remainder: Integer;
begin
  Quotient := 0;
  while ReadBits(1) = 1 do
    Inc(Quotient);
  Remainder := ReadBits(Code.K);
  if Remainder >= Code.Threshold then
    Remainder := 2 * Remainder + ReadBits(1) - Code.Threshold;
  Result := Quotient * Code.M + Remainder;
end;

var
  Code: TGolombCode;
  Bits: string;
  N, M, Value, Position, I: Integer;
begin
  Read(N, M);
  Code := CreateGolombCode(M);
  Bits := '';
  for I := 1 to N do
  begin
    Read(Value);
    Bits := Bits + EncodeValue(Code, Value);
  end;
  WriteLn(Bits);

  Position := 1;
  for I := 1 to N do
  begin
    if I > 1 then
      Write(' ');
    Write(DecodeValue(Code, Bits, Position));
  end;
  WriteLn;
end.
