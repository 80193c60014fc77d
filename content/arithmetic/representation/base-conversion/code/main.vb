' Zamiana systemów liczbowych: przelicza zapis między podstawami 2–36.
' Wejście: q, a potem q razy: zapis, jego podstawa i nowa podstawa.
' Wyjście: w każdym wierszu wynik wersji iteracyjnej i rekurencyjnej.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    Const Digits As String = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ"

    Function ConvertFromBase(numeral As String, base As Integer) As Long
        Dim value As Long = 0
        For Each symbol As Char In numeral.TrimStart("-"c).ToUpperInvariant()
            ' Nowa cyfra przesuwa poprzednie o jedną pozycję w lewo.
            value = value * base + Digits.IndexOf(symbol)
        Next
        Return If(numeral.StartsWith("-"c), -value, value)
    End Function

    Function ConvertToBase(value As Long, base As Integer) As String
        ' Reszty to cyfry od ostatniej, a stos odwraca ich kolejność.
        Dim symbols As New Stack(Of Char)
        Dim magnitude As Long = Math.Abs(value)
        Do
            symbols.Push(Digits(CInt(magnitude Mod base)))
            magnitude \= base
        Loop Until magnitude = 0
        If value < 0 Then
            symbols.Push("-"c)
        End If
        Return New String(symbols.ToArray())
    End Function

    Function ConvertToBaseRecursive(value As Long, base As Integer) As String
        If value < 0 Then
            Return "-" & ConvertToBaseRecursive(-value, base)
        End If
        Dim lastDigit As Char = Digits(CInt(value Mod base))
        If value < base Then
            Return lastDigit.ToString()
        End If
        Return ConvertToBaseRecursive(value \ base, base) & lastDigit
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        For i As Integer = 1 To tokens.Length - 1 Step 3
            Dim sourceBase As Integer = Integer.Parse(tokens(i + 1))
            Dim targetBase As Integer = Integer.Parse(tokens(i + 2))
            Dim value As Long = ConvertFromBase(tokens(i), sourceBase)
            Dim iterative As String = ConvertToBase(value, targetBase)
            Dim recursive As String = ConvertToBaseRecursive(value, targetBase)
            Console.WriteLine($"{iterative} {recursive}")
        Next
    End Sub
End Module
