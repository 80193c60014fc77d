' ChaCha20: szyfruje albo odszyfrowuje wiadomość. Kod służy do nauki.
' Wejście: wiersze z kluczem, liczbą jednorazową, licznikiem i wiadomością.
' Wyjście: szyfrogram. Wszystko poza licznikiem jest szesnastkowe.
Option Strict On

Imports System
Imports System.Numerics
Imports System.Text

Module Program
    Const BlockSize As Integer = 64
    Const WordCount As Integer = 16
    Const DoubleRoundCount As Integer = 10

    ' Przepełnienie zgłosiłoby wyjątek, więc dodajemy na 64 bitach.
    Function AddWords(a As UInteger, b As UInteger) As UInteger
        Return CUInt((CLng(a) + b) And &HFFFFFFFFL)
    End Function

    Sub ApplyQuarterRound(ByRef a As UInteger, ByRef b As UInteger,
                          ByRef c As UInteger, ByRef d As UInteger)
        a = AddWords(a, b)
        d = BitOperations.RotateLeft(d Xor a, 16)
        c = AddWords(c, d)
        b = BitOperations.RotateLeft(b Xor c, 12)
        a = AddWords(a, b)
        d = BitOperations.RotateLeft(d Xor a, 8)
        c = AddWords(c, d)
        b = BitOperations.RotateLeft(b Xor c, 7)
    End Sub

    ' Składa słowa od najmłodszego bajtu.
    Function DecodeWords(bytes As Byte()) As UInteger()
        Dim words(bytes.Length \ 4 - 1) As UInteger
        For i As Integer = 0 To bytes.Length - 1
            words(i \ 4) = words(i \ 4) Or (CUInt(bytes(i)) << (8 * (i Mod 4)))
        Next
        Return words
    End Function

    Function GenerateBlock(key As Byte(), nonce As Byte(),
                           counter As UInteger) As Byte()
        Dim constants As Byte() = Encoding.ASCII.GetBytes("expand 32-byte k")
        Dim state(WordCount - 1) As UInteger
        DecodeWords(constants).CopyTo(state, 0)
        DecodeWords(key).CopyTo(state, 4)
        state(12) = counter
        DecodeWords(nonce).CopyTo(state, 13)

        Dim x As UInteger() = DirectCast(state.Clone(), UInteger())
        For i As Integer = 1 To DoubleRoundCount
            ' Najpierw cztery kolumny, potem cztery przekątne.
            ApplyQuarterRound(x(0), x(4), x(8), x(12))
            ApplyQuarterRound(x(1), x(5), x(9), x(13))
            ApplyQuarterRound(x(2), x(6), x(10), x(14))
            ApplyQuarterRound(x(3), x(7), x(11), x(15))
            ApplyQuarterRound(x(0), x(5), x(10), x(15))
            ApplyQuarterRound(x(1), x(6), x(11), x(12))
            ApplyQuarterRound(x(2), x(7), x(8), x(13))
            ApplyQuarterRound(x(3), x(4), x(9), x(14))
        Next
        ' Bez dodania stanu dałoby się cofnąć rundy i odczytać klucz.
        For i As Integer = 0 To WordCount - 1
            x(i) = AddWords(x(i), state(i))
        Next
        Dim block(BlockSize - 1) As Byte
        For i As Integer = 0 To BlockSize - 1
            block(i) = CByte((x(i \ 4) >> (8 * (i Mod 4))) And &HFFUI)
        Next
        Return block
    End Function

    ' Para (key, nonce) może posłużyć tylko do jednej wiadomości.
    Function ApplyChaCha20(key As Byte(), nonce As Byte(), counter As UInteger,
                           message As Byte()) As Byte()
        Dim result(message.Length - 1) As Byte
        Dim keystream As Byte() = {}
        For i As Integer = 0 To message.Length - 1
            If i Mod BlockSize = 0 Then
                Dim blockIndex As UInteger = CUInt(i \ BlockSize)
                keystream = GenerateBlock(key, nonce, counter + blockIndex)
            End If
            result(i) = message(i) Xor keystream(i Mod BlockSize)
        Next
        Return result
    End Function

    Function ReadHex() As Byte()
        Return Convert.FromHexString(If(Console.ReadLine(), "").Trim())
    End Function

    Sub Main()
        Dim key As Byte() = ReadHex()
        Dim nonce As Byte() = ReadHex()
        Dim counter As UInteger = UInteger.Parse(Console.ReadLine())
        Dim message As Byte() = ReadHex()
        Dim result As Byte() = ApplyChaCha20(key, nonce, counter, message)
        Console.WriteLine(Convert.ToHexString(result).ToLowerInvariant())
    End Sub
End Module
