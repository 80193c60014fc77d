' IEEE 754: koduje ułamek jako liczbę pojedynczej precyzji.
' Wejście: q, a potem q par: licznik i dodatni mianownik (moduły do 10^18).
' Wyjście: dla każdego ułamka bity znaku, cechy i mantysy.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Const ExponentBits As Integer = 8
    Const MantissaBits As Integer = 23
    Const ExponentBias As Integer = 127

    Function EncodeFloat(
        numerator As Long, denominator As Long
    ) As (Sign As Integer, BiasedExponent As Integer, Mantissa As Integer)
        If numerator = 0 Then
            Return (0, 0, 0)
        End If
        Dim sign As Integer = If(numerator < 0, 1, 0)
        numerator = Math.Abs(numerator)

        ' Normalizacja sprowadza ułamek do przedziału [1, 2).
        Dim exponent As Integer = 0
        While numerator >= 2 * denominator
            denominator *= 2
            exponent += 1
        End While
        While numerator < denominator
            numerator *= 2
            exponent -= 1
        End While

        ' Pomijamy jedynkę sprzed przecinka. Każde podwojenie daje jeden bit.
        Dim remainder As Long = numerator - denominator
        Dim mantissa As Integer = 0
        For i As Integer = 1 To MantissaBits
            remainder *= 2
            mantissa = 2 * mantissa + CInt(remainder \ denominator)
            remainder = remainder Mod denominator
        Next

        ' Wybieramy bliższą mantysę, a przy remisie parzystą.
        Dim isTie As Boolean = (2 * remainder = denominator)
        Dim isOdd As Boolean = (mantissa Mod 2 = 1)
        If 2 * remainder > denominator OrElse (isTie AndAlso isOdd) Then
            mantissa += 1
        End If
        ' Zaokrąglenie w górę mogło dać następną potęgę dwójki.
        If mantissa = 1 << MantissaBits Then
            mantissa = 0
            exponent += 1
        End If
        Return (sign, exponent + ExponentBias, mantissa)
    End Function

    Function FormatBits(value As Integer, width As Integer) As String
        Return Convert.ToString(value, 2).PadLeft(width, "0"c)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        For i As Integer = 1 To tokens.Length - 1 Step 2
            Dim numerator As Long = Long.Parse(tokens(i))
            Dim denominator As Long = Long.Parse(tokens(i + 1))
            Dim fields = EncodeFloat(numerator, denominator)
            Dim exponent = FormatBits(fields.BiasedExponent, ExponentBits)
            Dim mantissa = FormatBits(fields.Mantissa, MantissaBits)
            Console.WriteLine($"{fields.Sign} {exponent} {mantissa}")
        Next
    End Sub
End Module
