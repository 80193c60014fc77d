' Kody Eliasa: gamma, delta i omega zapisują liczby bez separatorów.
' Wejście: n, a potem n dodatnich liczb całkowitych.
' Wyjście: dla każdego kodu wiersz bitów i wiersz odczytanych z nich liczb.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    Function EncodeGamma(x As Long) As String
        Dim binary As String = Convert.ToString(x, 2)
        Return New String("0"c, binary.Length - 1) & binary
    End Function

    Function EncodeDelta(x As Long) As String
        Dim binary As String = Convert.ToString(x, 2)
        Return EncodeGamma(binary.Length) & binary.Substring(1)
    End Function

    Function EncodeOmega(x As Long) As String
        ' Słowo rośnie od końca: każda grupa zapowiada długość następnej.
        Dim codeword As String = "0"
        While x > 1
            Dim binary As String = Convert.ToString(x, 2)
            codeword = binary & codeword
            x = binary.Length - 1
        End While
        Return codeword
    End Function

    ' Dokleja bitCount kolejnych bitów do wiodącej jedynki.
    Function ReadNumber(bits As Queue(Of Char), bitCount As Long) As Long
        Dim x As Long = 1
        For i As Long = 1 To bitCount
            x = 2 * x + If(bits.Dequeue() = "1"c, 1, 0)
        Next
        Return x
    End Function

    Function DecodeGamma(bits As Queue(Of Char)) As Long
        Dim zeroCount As Integer = 0
        While bits.Dequeue() = "0"c
            zeroCount += 1
        End While
        Return ReadNumber(bits, zeroCount)
    End Function

    Function DecodeDelta(bits As Queue(Of Char)) As Long
        Return ReadNumber(bits, DecodeGamma(bits) - 1)
    End Function

    Function DecodeOmega(bits As Queue(Of Char)) As Long
        Dim x As Long = 1
        ' Jedynka otwiera następną grupę, a zero kończy słowo.
        While bits.Dequeue() = "1"c
            x = ReadNumber(bits, x)
        End While
        Return x
    End Function

    Sub PrintRoundTrip(
        values As Long(),
        encode As Func(Of Long, String),
        decode As Func(Of Queue(Of Char), Long)
    )
        Dim bits As String = String.Concat(values.Select(encode))
        Dim unreadBits As New Queue(Of Char)(bits)
        Dim decoded As New List(Of Long)
        While unreadBits.Count > 0
            decoded.Add(decode(unreadBits))
        End While
        Console.WriteLine(bits)
        Console.WriteLine(String.Join(" ", decoded))
    End Sub

    Sub Main()
        Dim numbers =
            From token In Console.In.ReadToEnd().Split()
            Where token.Length > 0
            Select Long.Parse(token)
        Dim values As Long() = numbers.Skip(1).ToArray()
        PrintRoundTrip(values, AddressOf EncodeGamma, AddressOf DecodeGamma)
        PrintRoundTrip(values, AddressOf EncodeDelta, AddressOf DecodeDelta)
        PrintRoundTrip(values, AddressOf EncodeOmega, AddressOf DecodeOmega)
    End Sub
End Module
