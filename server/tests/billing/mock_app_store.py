"""A test certificate authority that signs payloads in the App Store's format."""

from base64 import b64encode
from datetime import timedelta

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from jose import jws

from tests.billing.support import NOW, submit_receipt

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def get_epoch_ms(day_offset):
    return int((NOW + timedelta(days=day_offset)).timestamp() * 1000)


class CertifiedKey:
    """A private key and its certificate, which is self-signed if `issuer` is None."""

    def __init__(self, name, *, issuer=None, oid=None, is_ca=False, expiry_day=365):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        signer = issuer or self
        builder = x509.CertificateBuilder(
            issuer_name=signer.name,
            subject_name=self.name,
            public_key=self.private_key.public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=NOW - timedelta(days=365),
            not_valid_after=NOW + timedelta(days=expiry_day),
        ).add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        if oid is not None:
            extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
            builder = builder.add_extension(extension, critical=False)
        self.certificate = builder.sign(signer.private_key, SHA256())
        self.chain = [self.certificate, *(issuer.chain if issuer else [])]

    def sign_payload(self, payload, chain=None):
        certificates = [item.public_bytes(Encoding.DER) for item in chain or self.chain]
        headers = {"x5c": [b64encode(certificate).decode() for certificate in certificates]}
        return jws.sign(payload, self.private_key, headers, "ES256")


def create_intermediate(root, **overrides):
    defaults = {"oid": INTERMEDIATE_OID, "is_ca": True}
    return CertifiedKey("Intermediate", issuer=root, **defaults | overrides)


def create_leaf(intermediate, **overrides):
    return CertifiedKey("Leaf", issuer=intermediate, **{"oid": LEAF_OID} | overrides)


ROOT = CertifiedKey("Root", is_ca=True)
INTERMEDIATE = create_intermediate(ROOT)
LEAF = create_leaf(INTERMEDIATE)


def build_transaction(purchase_day=-1, **overrides):
    """Build a 30-day transaction that was signed when it was purchased."""
    return {
        "bundleId": "app.ritma",
        "environment": "Production",
        "originalTransactionId": "1000",
        "productId": "app.ritma.monthly",
        "purchaseDate": get_epoch_ms(purchase_day),
        "signedDate": get_epoch_ms(purchase_day),
        "expiresDate": get_epoch_ms(purchase_day + 30),
    } | overrides


def submit_transaction(account, **overrides):
    return submit_receipt(account, LEAF.sign_payload(build_transaction(**overrides)))
