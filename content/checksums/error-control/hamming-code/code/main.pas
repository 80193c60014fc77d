// Kod Hamminga: dodaje bity kontrolne i naprawia pojedyncze przekłamanie.
// Wejście: q, a potem q poleceń: „K dane” (koduj) albo „D słowo” (dekoduj).
// Wyjście: dla K słowo kodowe, dla D dane i syndrom albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

// Pozycje liczymy od 1; bity kontrolne stoją na potęgach dwójki.
function IsCheckPosition(Position: Integer): Boolean;
begin
  Result := (Position and (Position - 1)) = 0;
end;

function ComputeSyndrome(const Bits: string): Integer;
var
  Position: Integer;
begin
  Result := 0;
  for Position := 1 to Length(Bits) do
    if Bits[Position] = '1' then
      Result := Result xor Position;
end;

function EncodeHamming(const Data: string): string;
var
  Bit: Char;
  Syndrome, P: Integer;
begin
  Result := '';
  for Bit in Data do
  begin
    while IsCheckPosition(Length(Result) + 1) do
      Result := Result + '0';
    Result := Result + Bit;
  end;
  // Jedynka na pozycji P zeruje w syndromie bit o wadze P.
  Syndrome := ComputeSyndrome(Result);
  P := 1;
  while P <= Length(Result) do
  begin
    if (Syndrome and P) <> 0 then
      Result[P] := '1';
    P := 2 * P;
  end;
end;

// Zwraca False, gdy syndrom wskazuje poza słowo.
function TryDecodeHamming(Bits: string; out Data: string;
  out Syndrome: Integer): Boolean;
const
  Flipped: array['0'..'1'] of Char = ('1', '0');
var
  Position: Integer;
begin
  Data := '';
  Syndrome := ComputeSyndrome(Bits);
  if Syndrome > Length(Bits) then
    Exit(False);
  if Syndrome <> 0 then
    Bits[Syndrome] := Flipped[Bits[Syndrome]];
  for Position := 1 to Length(Bits) do
    if not IsCheckPosition(Position) then
      Data := Data + Bits[Position];
  Result := True;
end;

var
  QueryCount, I, Syndrome: Integer;
  Command: Char;
  Bits, Data: string;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Command, Bits);
    Bits := Trim(Bits);
    if Command = 'K' then
      WriteLn(EncodeHamming(Bits))
    else if TryDecodeHamming(Bits, Data, Syndrome) then
      WriteLn(Data, ' ', Syndrome)
    else
      WriteLn('BRAK');
  end;
end.
