' Enigma I z reflektorem B: to samo ustawienie szyfruje i odszyfrowuje.
' Wejście: w pięciu wierszach wirniki, pierścienie, pozycje, łącznica, tekst.
' Wyjście: litery kolejno zapalonych lampek.
Option Strict On

Imports System
Imports System.Linq

Module EnigmaTables
    Public Const Alphabet As String = "ABCDEFGHIJKLMNOPQRSTUVWXYZ"
    Public Const LetterCount As Integer = 26
    Public ReadOnly Wirings As String() = {
        "EKMFLGDQVZNTOWYHXUSPAIBRCJ", ' I
        "AJDKSIRUXBLHWTMCQGZNPYFVOE", ' II
        "BDFHJLCPRTXVZNYEIWGAKMUSQO", ' III
        "ESOVPZJAYQUIRHXLNFTGKDCMWB", ' IV
        "VZBRGITYUPSDNHLXAWMJQOFECK"  ' V
    }
    Public Const Notches As String = "QEVJZ"
    Public Const Reflector As String = "YRUHQSLDPXNGOKMIEBFZCWVJAT"
End Module

NotInheritable Class Rotor
    Public ReadOnly Forward(LetterCount - 1) As Integer
    Public ReadOnly Backward(LetterCount - 1) As Integer
    Private ReadOnly notch As Integer
    Private ReadOnly ring As Integer
    Private position As Integer

    Sub New(number As Integer, ring As Char, position As Char)
        For i As Integer = 0 To LetterCount - 1
            Forward(i) = Alphabet.IndexOf(Wirings(number - 1)(i))
            Backward(Forward(i)) = i
        Next
        Me.notch = Alphabet.IndexOf(Notches(number - 1))
        Me.ring = Alphabet.IndexOf(ring)
        Me.position = Alphabet.IndexOf(position)
    End Sub

    Function IsAtNotch() As Boolean
        Return position = notch
    End Function

    Sub AdvancePosition()
        position = (position + 1) Mod LetterCount
    End Sub

    Function MapSignal(wiring As Integer(), signal As Integer) As Integer
        ' O tyle przewody są obrócone względem nieruchomych styków.
        Dim offset As Integer = position - ring
        Dim index As Integer = (signal + offset + LetterCount) Mod LetterCount
        Return (wiring(index) - offset + LetterCount) Mod LetterCount
    End Function
End Class

NotInheritable Class Enigma
    Private ReadOnly rotors As Rotor()
    Private ReadOnly plugboard As Integer()

    Sub New(rotors As Rotor(), plugPairs As String())
        Me.rotors = rotors
        plugboard = Enumerable.Range(0, LetterCount).ToArray()
        For Each pair As String In plugPairs
            Dim first As Integer = Alphabet.IndexOf(pair(0))
            Dim second As Integer = Alphabet.IndexOf(pair(1))
            plugboard(first) = second
            plugboard(second) = first
        Next
    End Sub

    Function PressKey(letter As Char) As Char
        StepRotors(rotors(0), rotors(1), rotors(2))
        Dim signal As Integer = plugboard(Alphabet.IndexOf(letter))
        For i As Integer = rotors.Length - 1 To 0 Step -1
            signal = rotors(i).MapSignal(rotors(i).Forward, signal)
        Next
        signal = Alphabet.IndexOf(Reflector(signal))
        For i As Integer = 0 To rotors.Length - 1
            signal = rotors(i).MapSignal(rotors(i).Backward, signal)
        Next
        Return Alphabet(plugboard(signal))
    End Function

    Private Shared Sub StepRotors(left As Rotor, middle As Rotor,
                                  right As Rotor)
        If middle.IsAtNotch() Then
            ' Podwójny krok: środkowy wirnik rusza razem z lewym.
            left.AdvancePosition()
            middle.AdvancePosition()
        ElseIf right.IsAtNotch() Then
            middle.AdvancePosition()
        End If
        right.AdvancePosition()
    End Sub
End Class

Module Program
    Function ReadLine() As String
        Return If(Console.ReadLine(), "").Trim()
    End Function

    Function ReadTokens() As String()
        Return ReadLine().Split(" "c, StringSplitOptions.RemoveEmptyEntries)
    End Function

    Sub Main()
        Dim numbers As String() = ReadTokens()
        Dim rings As String = ReadLine()
        Dim positions As String = ReadLine()
        Dim rotors(numbers.Length - 1) As Rotor
        For i As Integer = 0 To rotors.Length - 1
            Dim number As Integer = Integer.Parse(numbers(i))
            rotors(i) = New Rotor(number, rings(i), positions(i))
        Next
        Dim machine As New Enigma(rotors, ReadTokens())
        Dim letters = ReadLine().Select(AddressOf machine.PressKey)
        Console.WriteLine(String.Concat(letters))
    End Sub
End Module
