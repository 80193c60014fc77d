// Kody Eliasa: gamma, delta i omega zapisują liczby bez separatorów.
// Wejście: n, a potem n dodatnich liczb całkowitych.
// Wyjście: dla każdego kodu wiersz bitów i wiersz odczytanych z nich liczb.
program Main;

{$mode objfpc}{$H+}

type
  TBitReader = record
    Bits: string;
    Position: Integer;
  end;
  TEncoder = function(X: Int64): string;
  TDecoder = function(var Reader: TBitReader): Int64;

function GetBitLength(X: Int64): Integer;
begin
  // BsrQWord podaje numer najstarszej jedynki, licząc od zera.
  Result := BsrQWord(X) + 1;
end;

function EncodeGamma(X: Int64): string;
var
  BitLength: Integer;
begin
  BitLength := GetBitLength(X);
  Result := StringOfChar('0', BitLength - 1) + BinStr(X, BitLength);
end;

function EncodeDelta(X: Int64): string;
var
  BitLength: Integer;
begin
  BitLength := GetBitLength(X);
  // BinStr bierze tylko najmłodsze bity, więc wiodąca jedynka odpada.
  Result := EncodeGamma(BitLength) + BinStr(X, BitLength - 1);
end;

function EncodeOmega(X: Int64): string;
begin
  // Słowo rośnie od końca: każda grupa zapowiada długość następnej.
  Result := '0';
  while X > 1 do
  begin
    Result := BinStr(X, GetBitLength(X)) + Result;
    X := GetBitLength(X) - 1;
  end;
end;

function ReadBit(var Reader: TBitReader): Integer;
begin
  Result := Ord(Reader.Bits[Reader.Position]) - Ord('0');
  Inc(Reader.Position);
end;

// Dokleja BitCount kolejnych bitów do wiodącej jedynki.
function ReadNumber(var Reader: TBitReader; BitCount: Integer): Int64;
var
  I: Integer;
begin
  Result := 1;
  for I := 1 to BitCount do
    Result := 2 * Result + ReadBit(Reader);
end;

function DecodeGamma(var Reader: TBitReader): Int64;
var
  ZeroCount: Integer = 0;
begin
  while ReadBit(Reader) = 0 do
    Inc(ZeroCount);
  Result := ReadNumber(Reader, ZeroCount);
end;

function DecodeDelta(var Reader: TBitReader): Int64;
begin
  Result := ReadNumber(Reader, DecodeGamma(Reader) - 1);
end;

function DecodeOmega(var Reader: TBitReader): Int64;
begin
  Result := 1;
  // Jedynka otwiera następną grupę, a zero kończy słowo.
  while ReadBit(Reader) = 1 do
    Result := ReadNumber(Reader, Result);
end;

procedure PrintRoundTrip(const Values: array of Int64; Encode: TEncoder;
  Decode: TDecoder);
var
  Reader: TBitReader;
  Value: Int64;
begin
  Reader.Bits := '';
  for Value in Values do
    Reader.Bits := Reader.Bits + Encode(Value);
  WriteLn(Reader.Bits);
  Reader.Position := 1;
  while Reader.Position <= Length(Reader.Bits) do
  begin
    if Reader.Position > 1 then
      Write(' ');
    Write(Decode(Reader));
  end;
  WriteLn;
end;

var
  Values: array of Int64 = nil;
  N, I: Integer;
begin
  Read(N);
  SetLength(Values, N);
  for I := 0 to N - 1 do
    Read(Values[I]);
  PrintRoundTrip(Values, @EncodeGamma, @DecodeGamma);
  PrintRoundTrip(Values, @EncodeDelta, @DecodeDelta);
  PrintRoundTrip(Values, @EncodeOmega, @DecodeOmega);
end.
