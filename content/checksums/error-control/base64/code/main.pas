// Base64: zamienia dowolne bajty na drukowalny tekst i z powrotem.
// Wejście: wiersz do zakodowania, potem ewentualne wiersze do zdekodowania.
// Wyjście: zapis Base64, potem odzyskane bajty (szesnastkowo) albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  Math, SysUtils;

const
  // Znaki napisu mają indeksy od 1, więc wartości V odpowiada znak V + 1.
  Alphabet: string =
    'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

function EncodeBase64(const Data: TBytes): string;
var
  GroupCount, Group, J, K, X: Integer;
begin
  GroupCount := (Length(Data) + 2) div 3;
  Result := StringOfChar('=', 4 * GroupCount);
  for Group := 0 to GroupCount - 1 do
  begin
    K := Min(3, Length(Data) - 3 * Group);
    X := 0;
    for J := 0 to K - 1 do
      X := X or (Data[3 * Group + J] shl (16 - 8 * J));
    // Grupa K bajtów daje K + 1 znaków alfabetu; reszta to dopełnienie.
    for J := 0 to K do
      Result[4 * Group + J + 1] := Alphabet[((X shr (18 - 6 * J)) and 63) + 1];
  end;
end;

function TryDecodeBase64(const Encoded: string; out Data: TBytes): Boolean;
var
  Digits: string;
  Digit: Char;
  Value, Buffer, BitCount, ByteCount: Integer;
begin
  Data := nil;
  Digits := Encoded.TrimRight(['=']);
  if (Length(Encoded) mod 4 <> 0) or (Length(Encoded) - Length(Digits) > 2) then
    Exit(False);
  SetLength(Data, 6 * Length(Digits) div 8);
  Buffer := 0;
  BitCount := 0;
  ByteCount := 0;
  for Digit in Digits do
  begin
    Value := Pos(Digit, Alphabet) - 1;
    if Value < 0 then
      Exit(False);
    // Na odczyt czeka najwyżej 12 bitów, więc starsze odrzucamy.
    Buffer := ((Buffer shl 6) or Value) and $FFF;
    Inc(BitCount, 6);
    if BitCount >= 8 then
    begin
      Dec(BitCount, 8);
      Data[ByteCount] := (Buffer shr BitCount) and $FF;
      Inc(ByteCount);
    end;
  end;
  Result := True;
end;

var
  Line: string;
  Data: TBytes;
  Value: Byte;
begin
  ReadLn(Line);
  WriteLn(EncodeBase64(BytesOf(Line)));
  while not Eof do
  begin
    ReadLn(Line);
    if Line = '' then
      Continue;
    if TryDecodeBase64(Line, Data) then
    begin
      for Value in Data do
        Write(LowerCase(IntToHex(Value, 2)));
      WriteLn;
    end
    else
      WriteLn('BRAK');
  end;
end.
