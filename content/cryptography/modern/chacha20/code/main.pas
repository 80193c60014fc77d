// ChaCha20: szyfruje albo odszyfrowuje wiadomość. Kod służy do nauki.
// Wejście: wiersze z kluczem, liczbą jednorazową, licznikiem i wiadomością.
// Wyjście: szyfrogram. Wszystko poza licznikiem jest szesnastkowe.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  BlockSize = 64;
  DoubleRoundCount = 10;

type
  TState = array[0..15] of UInt32;
  TBlock = array[0..BlockSize - 1] of Byte;

// Dodajemy na 64 bitach, a maska zostawia resztę modulo 2^32.
function AddWords(A, B: UInt32): UInt32;
begin
  Result := (Int64(A) + B) and High(UInt32);
end;

procedure ApplyQuarterRound(var A, B, C, D: UInt32);
begin
  A := AddWords(A, B);
  D := RolDWord(D xor A, 16);
  C := AddWords(C, D);
  B := RolDWord(B xor C, 12);
  A := AddWords(A, B);
  D := RolDWord(D xor A, 8);
  C := AddWords(C, D);
  B := RolDWord(B xor C, 7);
end;

// Składa słowa od najmłodszego bajtu w wyzerowanej części stanu.
procedure DecodeWords(const Bytes: TBytes; var State: TState; Start: Integer);
var
  Index, I: Integer;
begin
  for I := 0 to High(Bytes) do
  begin
    Index := Start + I div 4;
    State[Index] := State[Index] or (UInt32(Bytes[I]) shl (8 * (I mod 4)));
  end;
end;

function GenerateBlock(const Key, Nonce: TBytes; Counter: UInt32): TBlock;
var
  State, X: TState;
  I: Integer;
begin
  State := Default(TState);
  DecodeWords(BytesOf('expand 32-byte k'), State, 0);
  DecodeWords(Key, State, 4);
  State[12] := Counter;
  DecodeWords(Nonce, State, 13);

  X := State;
  for I := 1 to DoubleRoundCount do
  begin
    // Najpierw cztery kolumny, potem cztery przekątne.
    ApplyQuarterRound(X[0], X[4], X[8], X[12]);
    ApplyQuarterRound(X[1], X[5], X[9], X[13]);
    ApplyQuarterRound(X[2], X[6], X[10], X[14]);
    ApplyQuarterRound(X[3], X[7], X[11], X[15]);
    ApplyQuarterRound(X[0], X[5], X[10], X[15]);
    ApplyQuarterRound(X[1], X[6], X[11], X[12]);
    ApplyQuarterRound(X[2], X[7], X[8], X[13]);
    ApplyQuarterRound(X[3], X[4], X[9], X[14]);
  end;
  // Bez dodania stanu dałoby się cofnąć rundy i odczytać klucz.
  for I := 0 to High(X) do
    X[I] := AddWords(X[I], State[I]);
  for I := 0 to BlockSize - 1 do
    Result[I] := (X[I div 4] shr (8 * (I mod 4))) and $FF;
end;

// Para (Key, Nonce) może posłużyć tylko do jednej wiadomości.
procedure ApplyChaCha20(const Key, Nonce: TBytes; Counter: UInt32;
  var Message: TBytes);
var
  Keystream: TBlock;
  I: Integer;
begin
  for I := 0 to High(Message) do
  begin
    if I mod BlockSize = 0 then
      Keystream := GenerateBlock(Key, Nonce, Counter + UInt32(I div BlockSize));
    Message[I] := Message[I] xor Keystream[I mod BlockSize];
  end;
end;

function ReadHex: TBytes;
var
  Digits: string;
  I: Integer;
begin
  ReadLn(Digits);
  Digits := Trim(Digits);
  Result := nil;
  SetLength(Result, Length(Digits) div 2);
  for I := 0 to High(Result) do
    Result[I] := StrToInt('$' + Copy(Digits, 2 * I + 1, 2));
end;

var
  Key, Nonce, Message: TBytes;
  Counter: UInt32;
  Value: Byte;
begin
  Key := ReadHex;
  Nonce := ReadHex;
  ReadLn(Counter);
  Message := ReadHex;
  ApplyChaCha20(Key, Nonce, Counter, Message);
  for Value in Message do
    Write(LowerCase(IntToHex(Value, 2)));
  WriteLn;
end.
