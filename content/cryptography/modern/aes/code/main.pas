// AES: szyfruje i odszyfrowuje pojedyncze bloki. Kod służy do nauki.
// Wejście: klucz, q, a potem q poleceń `E blok` lub `D blok`.
// Wyjście: wynik każdego polecenia. Klucz i bloki są szesnastkowe.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  TCoefficients = array[0..3] of Byte;
  TSbox = array[Byte] of Byte;

  TAes = record
    Sbox, InverseSbox: TSbox;
    Schedule: TBytes;
    RoundCount: Integer;
  end;

const
  BlockSize = 16;
  Mix: TCoefficients = (2, 3, 1, 1);
  InverseMix: TCoefficients = (14, 11, 13, 9);

// Mnoży w ciele GF(2^8): sumuje podwojenia A wskazane bitami B.
function MultiplyBytes(A, B: Integer): Byte;
begin
  Result := 0;
  while B > 0 do
  begin
    if Odd(B) then
      Result := Result xor A;
    A := A shl 1;
    if A > $FF then
      A := A xor $11B;
    B := B shr 1;
  end;
end;

function ComputeSubstitute(Value: Byte): Byte;
var
  Inverse, Shift: Byte;
begin
  // Zero nie ma odwrotności, więc w jej miejsce bierzemy zero.
  Inverse := 0;
  while (Value <> 0) and (MultiplyBytes(Value, Inverse) <> 1) do
    Inc(Inverse);
  Result := Inverse xor $63;
  for Shift := 1 to 4 do
    Result := Result xor RolByte(Inverse, Shift);
end;

procedure SubstituteBytes(var Bytes: TBytes; const Table: TSbox);
var
  I: Integer;
begin
  for I := 0 to High(Bytes) do
    Bytes[I] := Table[Bytes[I]];
end;

// Stan leży kolumnami, więc bajt I należy do wiersza I mod 4.
procedure ShiftRows(var State: TBytes; Shift: Integer);
var
  Previous: TBytes;
  I: Integer;
begin
  Previous := Copy(State);
  for I := 0 to BlockSize - 1 do
    State[I] := Previous[(I + 4 * Shift * (I mod 4)) mod BlockSize];
end;

procedure MixColumns(var State: TBytes; const Coefficients: TCoefficients);
var
  Previous: TBytes;
  ColumnStart, Value, I, K: Integer;
begin
  Previous := Copy(State);
  for I := 0 to BlockSize - 1 do
  begin
    ColumnStart := I - I mod 4;
    State[I] := 0;
    for K := 0 to 3 do
    begin
      Value := Previous[ColumnStart + (I + K) mod 4];
      State[I] := State[I] xor MultiplyBytes(Value, Coefficients[K]);
    end;
  end;
end;

procedure AddRoundKey(const Aes: TAes; var State: TBytes; RoundIndex: Integer);
var
  I: Integer;
begin
  for I := 0 to BlockSize - 1 do
    State[I] := State[I] xor Aes.Schedule[BlockSize * RoundIndex + I];
end;

procedure ExpandKey(var Aes: TAes; const Key: TBytes);
var
  KeyWord: TBytes;
  RoundConstant: Byte;
  I, K: Integer;
begin
  Aes.Schedule := Copy(Key);
  SetLength(Aes.Schedule, BlockSize * (Aes.RoundCount + 1));
  RoundConstant := 1;
  I := Length(Key);
  while I < Length(Aes.Schedule) do
  begin
    KeyWord := Copy(Aes.Schedule, I - 4, 4);
    if I mod Length(Key) = 0 then
    begin
      KeyWord := Concat(Copy(KeyWord, 1, 3), Copy(KeyWord, 0, 1));
      SubstituteBytes(KeyWord, Aes.Sbox);
      KeyWord[0] := KeyWord[0] xor RoundConstant;
      RoundConstant := MultiplyBytes(RoundConstant, 2);
    end
    else if (Length(Key) = 32) and (I mod 32 = 16) then
      // Tylko AES-256 podstawia także w połowie długości klucza.
      SubstituteBytes(KeyWord, Aes.Sbox);
    for K := 0 to 3 do
      Aes.Schedule[I + K] := Aes.Schedule[I + K - Length(Key)] xor KeyWord[K];
    Inc(I, 4);
  end;
end;

procedure InitializeAes(out Aes: TAes; const Key: TBytes);
var
  Value: Byte;
begin
  for Value := 0 to 255 do
  begin
    Aes.Sbox[Value] := ComputeSubstitute(Value);
    Aes.InverseSbox[Aes.Sbox[Value]] := Value;
  end;
  Aes.RoundCount := Length(Key) div 4 + 6;
  ExpandKey(Aes, Key);
end;

procedure EncryptBlock(const Aes: TAes; var State: TBytes);
var
  RoundIndex: Integer;
begin
  AddRoundKey(Aes, State, 0);
  for RoundIndex := 1 to Aes.RoundCount do
  begin
    SubstituteBytes(State, Aes.Sbox);
    ShiftRows(State, 1);
    if RoundIndex < Aes.RoundCount then
      MixColumns(State, Mix);
    AddRoundKey(Aes, State, RoundIndex);
  end;
end;

procedure DecryptBlock(const Aes: TAes; var State: TBytes);
var
  RoundIndex: Integer;
begin
  for RoundIndex := Aes.RoundCount downto 1 do
  begin
    AddRoundKey(Aes, State, RoundIndex);
    if RoundIndex < Aes.RoundCount then
      MixColumns(State, InverseMix);
    // Trzy przesunięcia w lewo to jedno w prawo.
    ShiftRows(State, 3);
    SubstituteBytes(State, Aes.InverseSbox);
  end;
  AddRoundKey(Aes, State, 0);
end;

function ParseHex(const Digits: string): TBytes;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Digits) div 2);
  for I := 0 to High(Result) do
    Result[I] := StrToInt('$' + Copy(Digits, 2 * I + 1, 2));
end;

var
  Aes: TAes;
  Block: TBytes;
  Digits: string;
  Command: Char;
  Value: Byte;
  CommandCount, I: Integer;
begin
  ReadLn(Digits);
  InitializeAes(Aes, ParseHex(Trim(Digits)));
  ReadLn(CommandCount);
  for I := 1 to CommandCount do
  begin
    ReadLn(Command, Digits);
    Block := ParseHex(Trim(Digits));
    if Command = 'E' then
      EncryptBlock(Aes, Block)
    else
      DecryptBlock(Aes, Block);
    for Value in Block do
      Write(LowerCase(IntToHex(Value, 2)));
    WriteLn;
  end;
end.
