' Kod Golomba: iloraz z dzielenia przez m unarnie, a reszta dwójkowo.
' Wejście: n i m, a potem n nieujemnych liczb całkowitych.
' Wyjście: bity, a pod nimi odczytane z nich liczby.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq
Imports System.Text

' Gdy m jest potęgą dwójki, jest to kod Rice'a.
Class GolombCode
    Private ReadOnly m As Integer
    Private ReadOnly k As Integer
    Private ReadOnly threshold As Integer

    Public Sub New(m As Integer)
        Me.m = m
        k = Integer.Log2(m)
        ' Reszty poniżej progu zajmują k bitów, a pozostałe k + 1.
        threshold = (1 << (k + 1)) - m
    End Sub

    Public Function EncodeValues(values As IEnumerable(Of Integer)) As String
        Dim bits As New StringBuilder
        For Each value As Integer In values
            bits.Append("1"c, value \ m).Append("0"c)
            Dim remainder As Integer = value Mod m
            If remainder < threshold Then
                bits.Append(FormatBits(remainder, k))
            Else
                bits.Append(FormatBits(remainder + threshold, k + 1))
            End If
        Next
        Return bits.ToString()
    End Function

    Public Function DecodeBits(bits As String) As List(Of Integer)
        Dim unreadBits As New Queue(Of Char)(bits)
        Dim values As New List(Of Integer)
        While unreadBits.Count > 0
            Dim quotient As Integer = 0
            While unreadBits.Dequeue() = "1"c
                quotient += 1
            End While
            Dim remainder As Integer = ReadBits(unreadBits, k)
            If remainder >= threshold Then
                remainder = 2 * remainder + ReadBits(unreadBits, 1) - threshold
            End If
            values.Add(quotient * m + remainder)
        End While
        Return values
    End Function

    Private Shared Function FormatBits(
        value As Integer, width As Integer
    ) As String
        If width = 0 Then Return ""
        Return Convert.ToString(value, 2).PadLeft(width, "0"c)
    End Function

    Private Shared Function ReadBits(
        bits As Queue(Of Char), width As Integer
    ) As Integer
        Dim value As Integer = 0
        For i As Integer = 1 To width
            value = 2 * value + If(bits.Dequeue() = "1"c, 1, 0)
        Next
        Return value
    End Function
End Class

Module Program
    Sub Main()
        Dim numbers As Integer() = (
            From token In Console.In.ReadToEnd().Split()
            Where token.Length > 0
            Select Integer.Parse(token)
        ).ToArray()
        Dim code As New GolombCode(m:=numbers(1))
        Dim bits As String = code.EncodeValues(numbers.Skip(2))
        Console.WriteLine(bits)
        Console.WriteLine(String.Join(" ", code.DecodeBits(bits)))
    End Sub
End Module
